import type { ReactNode } from "react";

import type { Joining } from "@/domain/sharing/keyring";
import type { Obstacle } from "@/domain/sharing/Obstacle";
import { useCommand } from "@/hooks/useCommand";
import { resumeJoining, stopJoining } from "@/store/sharing/join";

import { Button } from "../ui";
import { JoinedDiscs } from "./JoinedDiscs";
import { ObstacleBanner } from "./ObstacleBanner";
import { useAttempt } from "./useAttempt";

interface Props {
  joining: Joining;
  /** What cut the join short, if that is known. */
  cause?: Obstacle | null;
}

export function UnfinishedJoin({ joining: { preview, reply }, cause = null }: Props): ReactNode {
  const resuming = useAttempt();
  const stopping = useCommand();
  return (
    <>
      <JoinedDiscs
        nicknames={[preview.nickname, reply.nickname]}
        title="Almost there"
        message={`Joining ${preview.nickname} was cut short. SinceWe finishes by itself as soon as it can.`}
      />
      {!resuming.busy && <ObstacleBanner obstacle={resuming.obstacle ?? cause} />}
      <Button
        label="Try again now"
        icon="refresh"
        busy={resuming.busy}
        onPress={() => resuming.run(resumeJoining(), "Joining didn't finish. Try again.")}
      />
      <Button
        label="Stop joining"
        variant="plain"
        busy={stopping.busy}
        onPress={() => stopping.run(stopJoining(), "That didn't go through. Try again.")}
      />
    </>
  );
}
