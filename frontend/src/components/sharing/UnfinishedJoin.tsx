import type { ReactNode } from "react";

import type { Joining } from "@/domain/sharing/pairingState";
import type { SharingError } from "@/domain/sharing/SharingError";
import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { resumeJoining, stopJoining } from "@/store/lifecycle/join";

import { Button } from "../ui";
import { JoinedDiscs } from "./JoinedDiscs";
import { SharingErrorBanner } from "./SharingErrorBanner";
import { useAttempt } from "./useAttempt";

interface Props {
  joining: Joining;
  /** What cut the join short, if that is known. */
  cause?: SharingError | null;
}

export function UnfinishedJoin({ joining: { preview, reply }, cause = null }: Props): ReactNode {
  const t = useTranslate();
  const resuming = useAttempt();
  const stopping = useCommand();
  return (
    <>
      <JoinedDiscs
        nicknames={[preview.nickname, reply.nickname]}
        title={t("Almost there")}
        message={t("Joining {name} was cut short. SinceWe finishes by itself as soon as it can.", {
          name: preview.nickname,
        })}
      />
      {!resuming.busy && <SharingErrorBanner refusal={resuming.refusal ?? cause} />}
      <Button
        label={t("Try again now")}
        icon="refresh"
        busy={resuming.busy}
        onPress={() => resuming.run(resumeJoining(), msg("Joining didn't finish. Try again."))}
      />
      <Button
        label={t("Stop joining")}
        variant="plain"
        busy={stopping.busy}
        onPress={() => stopping.run(stopJoining(), msg("That didn't go through. Try again."))}
      />
    </>
  );
}
