import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { object } from "yup";

import { startDateRule } from "@/domain/records/rules";
import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useAppSelector } from "@/hooks/useStore";
import { selectToday } from "@/store/phone/slice";
import { selectSelf } from "@/store/records/selectors";
import { createInvite } from "@/store/sharing/invite";
import { selectFormerPartner, selectHasLostKeys } from "@/store/sharing/selectors";

import { Button, Card, DayField, Segments } from "../ui";
import { BelongingsGroup } from "./BelongingsGroup";
import { NicknameField } from "./NicknameField";
import { ObstacleBanner } from "./ObstacleBanner";
import type { Attempt } from "./useAttempt";

export function InviteForm({ busy, obstacle, run }: Attempt): ReactNode {
  const today = useAppSelector(selectToday);
  const former = useAppSelector(selectFormerPartner);
  const form = useFormik({
    initialValues: {
      nickname: useAppSelector(selectSelf).nickname,
      invitee: useAppSelector(selectHasLostKeys) ? "former" : "new",
      startDate: today,
      photos: false,
      dates: false,
    },
    validationSchema: object({ nickname: nicknameRule, startDate: startDateRule(today) }),
    onSubmit({ nickname, invitee, ...belongings }) {
      const afresh = former && invitee === "new" ? belongings : undefined;
      const failure = "Your invite couldn't be made. Try again.";
      run(createInvite({ nickname: nickname.trim(), afresh }), failure);
    },
  });
  const { values, errors, setFieldValue, setValues } = form;

  return (
    <FormikProvider value={form}>
      <Card title="Invite your partner">
        {former && (
          <Segments
            label="Who the invite is for"
            options={[
              { value: "new", label: "Someone new" },
              {
                value: "former",
                label: former.nickname ? `${former.nickname} again` : "Same partner",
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
              label="Your new start date"
              value={values.startDate}
              latest={today}
              error={errors.startDate}
              onChange={(day) => void setFieldValue("startDate", day)}
            />
            <BelongingsGroup />
          </>
        )}
        <ObstacleBanner obstacle={obstacle} />
        <Button label="Create invite" icon="link" busy={busy} onPress={() => form.handleSubmit()} />
      </Card>
    </FormikProvider>
  );
}
