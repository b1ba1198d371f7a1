import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Button } from "./Button";
import { Text } from "./Text";

interface Props {
  label: string;
  busy: boolean;
  disabled: boolean;
  onSave: () => void;
  /** Null while there is nothing to delete. */
  deletion: { label: string; question: string; onConfirm: () => void } | null;
}

/** The footer of a sheet that edits one thing. It asks before deleting. */
export function SaveOrDelete({ deletion, onSave, ...save }: Props): ReactNode {
  const t = useTranslate();
  const [asking, setAsking] = useState(false);

  if (deletion && asking) {
    return (
      <>
        <Text role="alert" variant="strong" center>
          {deletion.question}
        </Text>
        {/* "Keep it" takes the place of the button that asked, so a double tap deletes nothing. */}
        <View style={styles.buttons}>
          <Button
            label={t("Keep it")}
            variant="quiet"
            onPress={() => setAsking(false)}
            style={styles.button}
          />
          <Button
            label={t("Delete")}
            variant="destructive"
            busy={save.busy}
            onPress={deletion.onConfirm}
            style={styles.button}
          />
        </View>
      </>
    );
  }

  return (
    <View style={styles.buttons}>
      {deletion && (
        <Button
          label={deletion.label}
          variant="destructive"
          onPress={() => setAsking(true)}
          style={styles.button}
        />
      )}
      <Button {...save} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
