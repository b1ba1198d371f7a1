import { Redirect, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { inkLeft, type Pen, type Stroke } from "@/domain/notes/drawing";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectOpeningDay, selectPair } from "@/store/notes/selectors";
import { sendDraftDrawing } from "@/store/notes/sendDraft";
import { draftEdited, selectDraft } from "@/store/notes/slice";
import { space } from "@/theme";

import { Button, goBack, IconButton, Screen, Text } from "../ui";
import { InkPicker } from "./InkPicker";
import { NibPicker } from "./NibPicker";
import { Sketchpad } from "./Sketchpad";
import { useMediaGate } from "./useMediaGate";

export function DrawingScreen(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const strokes = useAppSelector((state) => selectDraft(state).strokes);
  const sharing = useAppSelector(selectPair) !== null;
  const later = useAppSelector(selectOpeningDay) !== null;
  const ifAllowed = useMediaGate();
  const { run, busy } = useCommand();
  const [pen, setPen] = useState<Pen>({ ink: "red", nib: "medium" });
  /** What clearing took away, so that undo can bring it back. */
  const [cleared, setCleared] = useState<Stroke[]>([]);
  if (!sharing) return <Redirect href="/notes" />;

  const blank = strokes.length === 0;

  function show(next: Stroke[], removed: Stroke[] = []): void {
    dispatch(draftEdited({ strokes: next }));
    setCleared(removed);
  }

  function send(): void {
    run(sendDraftDrawing(), msg("Your drawing couldn't be saved. Try again."), goBack);
  }

  const edits = (
    <View style={styles.row}>
      <IconButton
        icon="undo"
        label={t("Undo|the last stroke of a drawing")}
        disabled={blank && cleared.length === 0}
        onPress={() => show(blank ? cleared : strokes.slice(0, -1))}
      />
      <IconButton
        icon="trash"
        label={t("Clear|verb: wipe the drawing")}
        disabled={blank}
        onPress={() => show([], strokes)}
      />
    </View>
  );

  const tools = (
    <>
      {inkLeft(strokes) <= 0 && (
        <Text role="alert" variant="detail" tone="gold" center>
          {t("This drawing is full. Send it, or undo a stroke.")}
        </Text>
      )}
      <InkPicker value={pen.ink} onChange={(ink) => setPen({ ...pen, ink })} />
      <View style={styles.row}>
        <NibPicker pen={pen} onChange={(nib) => setPen({ ...pen, nib })} />
        <Button
          label={
            later
              ? t("Send for later|button: it goes now, and opens on a later day")
              : t("Send|button: a note")
          }
          icon={later ? undefined : "send"}
          busy={busy}
          disabled={blank}
          onPress={() => ifAllowed(send)}
          style={styles.send}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t("Draw|title: making a drawing, at most 10 letters")}
      exit="back"
      action={edits}
      scroll={false}
      footer={tools}
    >
      {/* A stroke that starts near the edge must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Sketchpad pen={pen} strokes={strokes} onStroke={(stroke) => show([...strokes, stroke])} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  send: { flex: 1 },
});
