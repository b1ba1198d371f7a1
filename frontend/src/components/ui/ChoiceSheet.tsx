import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Button, type ButtonProps } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export type Choice = Pick<ButtonProps, "label" | "onPress" | "icon" | "variant">;

/** One text, or several that each stand alone. Those that are empty are left out. */
export type Paragraphs = string | (string | false | undefined)[];

interface Props {
  visible: boolean;
  title: string;
  message?: Paragraphs;
  choices: readonly Choice[];
  cancelLabel?: string;
  /** Called on cancelling, and also just before a choice's own `onPress`. */
  onClose: () => void;
  children?: ReactNode;
}

/** A confirmation or a menu. A choice acts once the sheet is gone, so it can open another. */
export function ChoiceSheet({
  visible,
  title,
  message,
  choices,
  cancelLabel,
  onClose,
  children,
}: Props): ReactNode {
  const t = useTranslate();
  const [chosen, setChosen] = useState<Choice | null>(null);

  function act(): void {
    if (!chosen) return;
    setChosen(null);
    onClose();
    chosen.onPress();
  }

  return (
    <Sheet visible={visible && !chosen} title={title} onClose={onClose} onHidden={act}>
      {[message].flat().map((paragraph) =>
        paragraph ? (
          <Text key={paragraph} tone="secondary">
            {paragraph}
          </Text>
        ) : null,
      )}
      {children}
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            variant="quiet"
            {...choice}
            onPress={() => setChosen(choice)}
          />
        ))}
        <Button label={cancelLabel ?? t("Cancel")} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
