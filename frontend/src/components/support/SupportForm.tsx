import { useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import type { PhonePlatform } from "@/services/Device";
import { sendToSupport, type SupportDraft } from "@/store/support/thunks";
import {
  MAX_SUPPORT_CHARACTERS,
  SUPPORT_KEPT_DAYS,
  supportFormSchema,
} from "@sincewe/protocol/support";

import { Button, Group, LeaveGuard, Row, Screen, TextField } from "../ui";

interface Props {
  onSent: (draft: SupportDraft) => void;
}

const PLATFORM_NAMES: Record<PhonePlatform, string> = { ios: "iOS", android: "Android" };

export function SupportForm({ onSent }: Props): ReactNode {
  const { device, random } = useServices();
  const [id] = useState(() => random.uuid());
  const { busy, run } = useCommand();
  const form = useFormik<SupportDraft>({
    initialValues: { message: "", replyTo: "" },
    validationSchema: supportFormSchema,
    onSubmit: (draft) =>
      run(sendToSupport(id, draft), "Your message wasn't sent. Try again.", () => onSent(draft)),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <Screen
      title="Contact support"
      exit="back"
      footer={
        <Button label="Send message" icon="send" busy={busy} onPress={() => form.handleSubmit()} />
      }
    >
      <TextField
        label="Your message"
        placeholder="What happened, or what would you like to see?"
        multiline
        limit={MAX_SUPPORT_CHARACTERS}
        value={form.values.message}
        error={errors.message}
        onChangeText={form.handleChange("message")}
        style={styles.message}
      />
      <TextField
        label="Your email (optional)"
        hint="Only if you'd like a reply."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.values.replyTo}
        error={errors.replyTo}
        onChangeText={form.handleChange("replyTo")}
      />
      <Group
        title="Sent with it"
        footnote={`Nothing from your counter, photos or notes is sent. We erase messages after ${SUPPORT_KEPT_DAYS} days.`}
      >
        <Row label="App version" value={device.appVersion} />
        <Row label="Platform" value={PLATFORM_NAMES[device.platform]} />
      </Group>
      <LeaveGuard when={form.values.message.trim() !== ""} title="Discard your message?" />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160 } });
