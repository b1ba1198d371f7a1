import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import type { Instant } from "@/domain/calendar";
import { inviteLink, inviteMessage, spacedCode } from "@/domain/sharing/code";
import { describeTimeLeft } from "@/domain/sharing/timeLeft";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { showNotice } from "@/store/notices/thunks";
import { selectNow } from "@/store/phone/slice";
import { colors, radii, space } from "@/theme";

import { Button, Card, Icon, Text } from "../ui";
import { CancelInviteButton } from "./CancelInviteButton";

interface Props {
  code: string;
  expiresAt: Instant;
}

const QR_SIZE = 156;

export function InviteCard({ code, expiresAt }: Props): ReactNode {
  const t = useTranslate();
  const { serverUrl, shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const timeLeft = describeTimeLeft(expiresAt - useAppSelector(selectNow));
  const { run } = useCommand();

  const copy = (): void =>
    run(
      () => shareSheet.copyText(code),
      msg("The code couldn't be copied. Try again."),
      () => dispatch(showNotice("success", msg("The code is copied."))),
    );
  const share = (): void =>
    run(
      () => shareSheet.shareText(t(inviteMessage(serverUrl, code))),
      msg("The link couldn't be shared. Copy the code instead."),
    );

  return (
    <Card aria-label={t("Your invite")} style={styles.card}>
      <View role="img" aria-label={t("QR code of your invite")} style={styles.qr}>
        <QRCode
          value={inviteLink(serverUrl, code)}
          size={QR_SIZE}
          color={colors.ground}
          backgroundColor={colors.white}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t("Invite code: {code}", { code: [...code].join(" ") })}
      >
        <Text variant="code" center style={styles.code}>
          {spacedCode(code)}
        </Text>
      </View>
      <View style={styles.timeLeft}>
        <Icon name="clock" size={16} tone="secondary" />
        <Text variant="detail" tone="secondary" style={styles.words}>
          {t("Works once · {timeLeft}|an invite", { timeLeft })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t("Copy code")}
          icon="copy"
          variant="quiet"
          onPress={copy}
          style={styles.action}
        />
        <Button
          label={t("Share link|button: send the link")}
          icon="share"
          onPress={share}
          style={styles.action}
        />
      </View>
      <CancelInviteButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.xxl, paddingBottom: space.sm },
  qr: {
    alignSelf: "center",
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  code: { fontSize: 32, lineHeight: 40, letterSpacing: 5 },
  timeLeft: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  words: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.md },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
