import { FormikProvider } from "formik";
import type { ReactNode } from "react";
import { object } from "yup";

import { formatDay } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useForm } from "@/hooks/useForm";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { acceptInvite, type FoundInvite } from "@/store/lifecycle/join";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter, selectSelf } from "@/store/records/selectors";
import { selectJoining, selectOwnPicks } from "@/store/sharing/selectors";

import { Button } from "../ui";
import { BelongingsGroup } from "./BelongingsGroup";
import { JoinedDiscs } from "./JoinedDiscs";
import { NicknameField } from "./NicknameField";
import { SharingErrorBanner } from "./SharingErrorBanner";
import { StartDateChoice } from "./StartDateChoice";
import { UnfinishedJoin } from "./UnfinishedJoin";
import { useAttempt } from "./useAttempt";

interface Props {
  invite: FoundInvite;
  onDecline: () => void;
}

export function JoinForm({ invite, onDecline }: Props): ReactNode {
  const t = useTranslate();
  const { nickname: inviter, startDate } = invite.preview;
  const ownCounter = useAppSelector(selectCounter);
  const joining = useAppSelector(selectJoining);
  const locale = useAppSelector(selectLocale);
  const { busy, refusal, run } = useAttempt();
  const form = useForm<Belongings & { nickname: string }>({
    initialValues: {
      nickname: useAppSelector(selectSelf).nickname,
      startDate: null,
      ...useAppSelector(selectOwnPicks),
    },
    validationSchema: object({ nickname: nicknameRule }),
    onSubmit: ({ nickname, ...belongings }) =>
      run(
        acceptInvite(invite, { nickname: nickname.trim(), belongings }),
        msg("Joining didn't finish. Try again."),
      ),
  });
  if (joining && !busy) return <UnfinishedJoin joining={joining} cause={refusal} />;

  return (
    <FormikProvider value={form}>
      <JoinedDiscs
        nicknames={[inviter, form.values.nickname.trim() || null]}
        title={t("{name} invited you", { name: inviter })}
        message={t("Since {date}", { date: formatDay(form.values.startDate ?? startDate, locale) })}
      />
      <NicknameField />
      {ownCounter && ownCounter.startDate !== startDate && (
        <StartDateChoice theirs={startDate} yours={ownCounter.startDate} />
      )}
      {ownCounter && <BelongingsGroup />}
      <SharingErrorBanner refusal={refusal} />
      <Button
        label={t("Join {name}|button", { name: inviter })}
        icon="heart"
        busy={busy}
        onPress={() => form.handleSubmit()}
      />
      <Button label={t("Use another code")} variant="plain" disabled={busy} onPress={onDecline} />
    </FormikProvider>
  );
}
