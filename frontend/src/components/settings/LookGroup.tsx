import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ALTERNATE_APP_ICONS, type AppIcon, MAIN_APP_ICON } from "@/constants/appIcons";
import { DEFAULT_PREFERENCES } from "@/domain/records/read";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectAllowance, selectAppIconName } from "@/store/plus/selectors";
import { editPreferences } from "@/store/records/thunks";
import { ACCENT_NAMES, ACCENTS, space, useAccent } from "@/theme";

import { openPaywall } from "../paywall/openPaywall";
import { Group, type OptionProps, Options, Row, Swatch } from "../ui";
import { AppIconOption } from "./AppIconOption";

const FEATURES = { accent: "accents", appIcon: "appIcons" } as const;

const ICON_TITLES: Record<AppIcon["name"], Message> = {
  Plum: msg("Plum|colour of an app icon"),
  Linen: msg("Linen|colour of an app icon"),
  Scarlet: msg("Scarlet|colour of an app icon"),
  Midnight: msg("Midnight|colour of an app icon"),
  Blush: msg("Blush|colour of an app icon"),
  Forest: msg("Forest|colour of an app icon"),
};

export function LookGroup(): ReactNode {
  const t = useTranslate();
  const allowance = useAppSelector(selectAllowance);
  const accent = useAccent();
  const iconName = useAppSelector(selectAppIconName);
  const chosenIcon = ALTERNATE_APP_ICONS.find(({ name }) => name === iconName) ?? MAIN_APP_ICON;
  const { device } = useServices();
  const { run } = useCommand();

  function option(
    setting: keyof typeof FEATURES,
    name: string,
  ): Pick<OptionProps, "locked" | "onPress"> {
    const locked = !allowance[FEATURES[setting]] && name !== DEFAULT_PREFERENCES[setting];
    const choice = { [setting]: name };
    const save = (): void =>
      run(editPreferences(choice), msg("Couldn't save your choice. Try again."));
    return { locked, onPress: locked ? () => openPaywall(FEATURES[setting], save, choice) : save };
  }

  return (
    <Group title={t("Look|heading: appearance")} footnote={t("These change only your phone.")}>
      <Row icon="palette" label={t("Accent|accent colour")} value={t(accent.title)} />
      <View style={styles.options}>
        <Options label={t("Accent|accent colour")}>
          {ACCENT_NAMES.map((name) => (
            <Swatch
              key={name}
              label={t(ACCENTS[name].title)}
              color={ACCENTS[name].shape}
              selected={ACCENTS[name] === accent}
              {...option("accent", name)}
            />
          ))}
        </Options>
      </View>
      <Row
        icon="phone"
        label={t("App icon")}
        value={t(ICON_TITLES[chosenIcon.name])}
        detail={
          device.platform === "android" ? t("A new icon shows once you leave SinceWe.") : undefined
        }
      />
      <View style={styles.options}>
        <Options label={t("App icon")} scroll>
          {[MAIN_APP_ICON, ...ALTERNATE_APP_ICONS].map((icon) => (
            <AppIconOption
              key={icon.name}
              icon={icon}
              label={t(ICON_TITLES[icon.name])}
              selected={icon === chosenIcon}
              {...option(
                "appIcon",
                icon === MAIN_APP_ICON ? DEFAULT_PREFERENCES.appIcon : icon.name,
              )}
            />
          ))}
        </Options>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
