import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { codeInLink } from "@/domain/sharing/code";
import { SharingError } from "@/domain/sharing/SharingError";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, radii } from "@/theme";

import { Sheet, Text } from "../ui";

interface Props {
  visible: boolean;
  /** Called once, with null if the sheet was closed with nothing read. */
  onDone: (code: string | null) => void;
}

export function ScanSheet({ visible, onDone }: Props): ReactNode {
  const t = useTranslate();
  const { Viewfinder } = useServices().qr;
  // A camera reports the same code many times a second, so it is handed on only as the sheet goes.
  const [seen, setSeen] = useState<{ code: string | null } | null>(null);

  function finish(): void {
    if (seen?.code) onDone(seen.code);
    setSeen(null);
  }

  return (
    <Sheet
      visible={visible && !seen?.code}
      title={t("Scan their invite|the partner's")}
      onClose={() => onDone(null)}
      onHidden={finish}
    >
      <View style={styles.picture}>
        <Viewfinder
          onRead={(text) => setSeen((last) => (last?.code ? last : { code: codeInLink(text) }))}
        />
        <View style={styles.target} />
      </View>
      <Text role="status" tone={seen?.code === null ? "danger" : "secondary"} center>
        {seen?.code === null
          ? t(new SharingError("other_qr_code").words)
          : t("Point the camera at the QR code on your partner's phone.")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1, borderRadius: radii.card, overflow: "hidden" },
  target: {
    position: "absolute",
    inset: "18%",
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.white,
    pointerEvents: "none",
  },
});
