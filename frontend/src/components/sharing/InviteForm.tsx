import { FormikProvider } from "formik";
import { type ReactNode, useEffect } from "react";
import { object } from "yup";

import { startDateRule } from "@/domain/records/rules";
import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import type { PhonePlatform } from "@/services/Device";
import { createInvite, prepareInviteCode } from "@/store/lifecycle/invite";
import { selectToday } from "@/store/phone/slice";
import { selectSelf } from "@/store/records/selectors";
import { selectFormerPartner, selectHasLostKeys, selectOwnPicks } from "@/store/sharing/selectors";

import { Button, Card, DayField, Segments, Text } from "../ui";
import { BelongingsGroup } from "./BelongingsGroup";
import { NicknameField } from "./NicknameField";
import { SharingErrorBanner } from "./SharingErrorBanner";
import type { Attempt } from "./useAttempt";

const NEEDS: Record<PhonePlatform, Message> = {
  ios: msg("Your partner needs an iPhone too, with iCloud."),
  android: msg("Your partner needs an Android phone too, with Google Drive."),
};

export function InviteForm({ busy, refusal, run }: Attempt): ReactNode {
  const t = useTranslate();
  const { platform } = useServices().device;
  const today = useAppSelector(selectToday);
  const former = useAppSelector(selectFormerPartner);
  const form = useForm({
    initialValues: {
      nickname: useAppSelector(selectSelf).nickname,
      invitee: useAppSelector(selectHasLostKeys) ? "former" : "new",
      startDate: today,
      ...useAppSelector(selectOwnPicks),
    },
    validationSchema: object({ nickname: nicknameRule, startDate: startDateRule(today) }),
    onSubmit({ nickname, invitee, ...belongings }) {
      const afresh = former && invitee === "new" ? belongings : undefined;
      const failure = msg("Your invite couldn't be made. Try again.");
      run(createInvite({ nickname: nickname.trim(), afresh }), failure);
    },
  });
  const prepare = useCommand().run;
  useEffect(
    () => prepare(prepareInviteCode(), msg("An invite code couldn't be made. Try again.")),
    [prepare],
  );
  const { values, errors, setFieldValue, setValues } = form;

  return (
    <FormikProvider value={form}>
      <Card title={t("Invite your partner")}>
        <Text variant="detail" tone="secondary">
          {t(NEEDS[platform])}
        </Text>
        {former && (
          <Segments
            label={t("Who the invite is for")}
            options={[
              { value: "new", label: t("Someone new") },
              {
                value: "former",
                label: former.nickname
                  ? t("{name} again|who the invite is for", { name: former.nickname })
                  : t("Same partner"),
              },
            ]}
            value={values.invitee}
            onChange={(invitee) => void setValues({ ...values, invitee, startDate: today })}
          />
        )}
        <NicknameField />
        {former && values.invitee === "new" && (
          <>
            <DayField
              label={t("Your new start date")}
              value={values.startDate}
              latest={today}
              error={errors.startDate}
              onChange={(day) => void setFieldValue("startDate", day)}
            />
            <BelongingsGroup />
          </>
        )}
        <SharingErrorBanner refusal={refusal} />
        <Button
          label={t("Create invite")}
          icon="link"
          busy={busy}
          onPress={() => form.handleSubmit()}
        />
      </Card>
    </FormikProvider>
  );
}
