import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { askForCamera, codeInImage } from "@/store/sharing/scan";
import { space } from "@/theme";

import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { Button } from "../ui";
import { ScanSheet } from "./ScanSheet";
import type { Attempt } from "./useAttempt";

interface Props extends Pick<Attempt, "busy" | "run"> {
  onCode: (code: string) => void;
}

export function ScanButtons({ busy, run, onCode }: Props): ReactNode {
  const t = useTranslate();
  const { haptics } = useServices();
  const picker = usePhotoPicker();
  const [scanning, setScanning] = useState(false);

  function take(code: string | null): void {
    setScanning(false);
    if (!code) return;
    haptics.play("success");
    onCode(code);
  }

  const scan = (): void =>
    run(askForCamera(), msg("The camera didn't open. Type the code instead."), () =>
      setScanning(true),
    );
  const pick = (): void =>
    picker.pick(1, ([{ uri }]) =>
      run(
        codeInImage(uri),
        msg("That image couldn't be read. Pick another, or type the code."),
        take,
      ),
    );
  const look = { variant: "quiet", compact: true, disabled: busy, style: styles.button } as const;

  return (
    <>
      <View style={styles.buttons}>
        <Button label={t("Scan QR code")} icon="qr" onPress={scan} {...look} />
        <Button label={t("Pick QR image")} icon="photo" onPress={pick} {...look} />
      </View>
      {picker.denied && (
        <PhotoAccessBanner message={t("Allow it in your phone's settings, or type the code.")} />
      )}
      <ScanSheet visible={scanning} onDone={take} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
