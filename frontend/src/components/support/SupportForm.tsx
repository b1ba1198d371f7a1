import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import type { PhonePlatform } from "@/services/Device";
import { sendToSupport, type SupportDraft } from "@/store/support/thunks";
import {
  MAX_SUPPORT_CHARACTERS,
  SUPPORT_KEPT_DAYS,
  supportFormSchema,
} from "@sincewe/protocol/support";

import { Button, Group, LeaveGuard, LinkRow, Row, Screen, TextField } from "../ui";
import { LicencesGroup } from "./LicencesGroup";
import { ReportBanner } from "./ReportBanner";

interface Props {
  /** The note that the message is about, if the user came to report one. */
  reported: Note | null;
  onSent: (draft: SupportDraft) => void;
}

const PLATFORM_NAMES: Record<PhonePlatform, string> = { ios: "iOS", android: "Android" };

export function SupportForm({ reported, onSent }: Props): ReactNode {
  const t = useTranslate();
  const { device, random } = useServices();
  const [id] = useState(() => random.uuid());
  const { busy, run } = useCommand();
  const form = useForm<SupportDraft>({
    initialValues: {
      message: reported ? t("I'm reporting a note that I received.") : "",
      replyTo: "",
    },
    validationSchema: supportFormSchema,
    onSubmit: (draft) =>
      run(sendToSupport(id, draft), msg("Your message wasn't sent. Try again."), () =>
        onSent(draft),
      ),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <Screen
      title={reported ? t("Report a note|as abusive") : t("Contact support")}
      exit="back"
      footer={
        <Button
          label={t("Send message")}
          icon="send"
          busy={busy}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      {reported && (
        <ReportBanner
          note={reported}
          message={form.values.message}
          onChange={form.handleChange("message")}
        />
      )}
      <TextField
        label={t("Your message")}
        placeholder={t("What happened, or what would you like to see?")}
        multiline
        limit={MAX_SUPPORT_CHARACTERS}
        value={form.values.message}
        error={errors.message}
        onChangeText={form.handleChange("message")}
        style={styles.message}
      />
      <TextField
        label={t("Your email (optional)")}
        hint={t("Only if you'd like a reply.")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.values.replyTo}
        error={errors.replyTo}
        onChangeText={form.handleChange("replyTo")}
      />
      <Group
        title={t("Sent with it|heading: what goes with a message to support")}
        footnote={t(
          "Nothing else from your counter, photos or notes is sent. We erase messages after {days, plural, one {# day} other {# days}}.",
          { days: SUPPORT_KEPT_DAYS },
        )}
      >
        <Row label={t("App version")} value={device.appVersion} />
        <Row label={t("Platform|iOS or Android")} value={PLATFORM_NAMES[device.platform]} />
      </Group>
      {reported ? (
        <Group
          title={t("No more notes|heading: how to stop getting notes")}
          footnote={t("Leaving sharing stops all further notes.")}
        >
          <LinkRow
            icon="pair"
            label={t("Open sharing|button: go to the Share screen")}
            onPress={() => router.push("/share")}
          />
        </Group>
      ) : (
        <LicencesGroup />
      )}
      <LeaveGuard
        when={![form.initialValues.message, ""].includes(form.values.message.trim())}
        title={t("Discard your message?")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160 } });
