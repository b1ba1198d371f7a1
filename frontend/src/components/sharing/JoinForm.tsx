import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { object } from "yup";

import { formatDay } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter, selectSelf } from "@/store/records/selectors";
import { acceptInvite, type FoundInvite } from "@/store/sharing/join";
import { selectFormerPartner, selectJoining } from "@/store/sharing/selectors";

import { Button } from "../ui";
import { BelongingsGroup } from "./BelongingsGroup";
import { JoinedDiscs } from "./JoinedDiscs";
import { NicknameField } from "./NicknameField";
import { ObstacleBanner } from "./ObstacleBanner";
import { StartDateChoice } from "./StartDateChoice";
import { UnfinishedJoin } from "./UnfinishedJoin";
import { useAttempt } from "./useAttempt";

interface Props {
  invite: FoundInvite;
  onDecline: () => void;
}

export function JoinForm({ invite, onDecline }: Props): ReactNode {
  const { nickname: inviter, startDate } = invite.preview;
  const ownCounter = useAppSelector(selectCounter);
  const joining = useAppSelector(selectJoining);
  const locale = useAppSelector(selectLocale);
  const neverShared = useAppSelector(selectFormerPartner) === null;
  const { busy, obstacle, run } = useAttempt();
  const form = useFormik<Belongings & { nickname: string }>({
    initialValues: {
      nickname: useAppSelector(selectSelf).nickname,
      startDate: null,
      photos: neverShared && ownCounter !== null,
      dates: neverShared && ownCounter !== null,
    },
    validationSchema: object({ nickname: nicknameRule }),
    onSubmit: ({ nickname, ...belongings }) =>
      run(
        acceptInvite(invite, { nickname: nickname.trim(), belongings }),
        "Joining didn't finish. Try again.",
      ),
  });
  if (joining && !busy) return <UnfinishedJoin joining={joining} cause={obstacle} />;

  return (
    <FormikProvider value={form}>
      <JoinedDiscs
        nicknames={[inviter, form.values.nickname.trim() || null]}
        title={`${inviter} invited you`}
        message={`Together since ${formatDay(form.values.startDate ?? startDate, locale)}`}
      />
      <NicknameField />
      {ownCounter && ownCounter.startDate !== startDate && (
        <StartDateChoice theirs={startDate} yours={ownCounter.startDate} />
      )}
      {ownCounter && <BelongingsGroup />}
      <ObstacleBanner obstacle={obstacle} />
      <Button
        label={`Join ${inviter}`}
        icon="heart"
        busy={busy}
        onPress={() => form.handleSubmit()}
      />
      <Button label="Use another code" variant="plain" disabled={busy} onPress={onDecline} />
    </FormikProvider>
  );
}
