import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { heartedBy, type Note } from "@/domain/notes/note";

import { Icon } from "../ui";

interface Props {
  note: Note;
  style?: StyleProp<ViewStyle>;
}

/** One for each partner who has put a heart on the note. */
export function Hearts({ note, style }: Props): ReactNode {
  const members = heartedBy(note);
  if (members.length === 0) return null;
  return (
    <View style={[styles.row, style]}>
      {members.map((member) => (
        <Icon key={member} name="heart" size={14} tone="accent" filled />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
