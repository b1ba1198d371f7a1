import { type ReactNode, useCallback, useEffect, useState } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { type FoundInvite, lookUpInvite } from "@/store/lifecycle/join";
import { selectJoining } from "@/store/sharing/selectors";

import { CloudCounterOffer } from "../sync/CloudCounterOffer";
import { RiseIn } from "../ui";
import { CodeCard } from "./CodeCard";
import { JoinedDiscs } from "./JoinedDiscs";
import { JoinForm } from "./JoinForm";
import { UnfinishedJoin } from "./UnfinishedJoin";
import { useAttempt } from "./useAttempt";

interface Props {
  /** From the link that opened the screen. It is looked up at once. */
  linkedCode: string | null;
}

export function JoinSteps({ linkedCode }: Props): ReactNode {
  const t = useTranslate();
  const joining = useAppSelector(selectJoining);
  const [invite, setInvite] = useState<FoundInvite | null>(null);
  const attempt = useAttempt();
  const { run } = attempt;
  const lookUp = useCallback(
    (code: string) =>
      run(lookUpInvite(code), msg("That invite couldn't be opened. Try again."), setInvite),
    [run],
  );

  useEffect(() => {
    if (linkedCode) lookUp(linkedCode);
  }, [linkedCode, lookUp]);

  if (invite) return <JoinForm invite={invite} onDecline={() => setInvite(null)} />;
  if (joining) return <UnfinishedJoin joining={joining} />;
  return (
    <>
      <JoinedDiscs
        nicknames={["", null]}
        title={t("Got an invite?")}
        message={t("Enter its code, or scan it from their phone.")}
      />
      <CloudCounterOffer />
      <RiseIn order={1}>
        <CodeCard initialCode={linkedCode} attempt={attempt} onCode={lookUp} />
      </RiseIn>
    </>
  );
}
