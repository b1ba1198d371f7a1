import { useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner, Button, Sheet, Text } from "@/components/ui";
import { blankDateForm, dateFormOf, dateFormSchema } from "@/domain/milestones/dateForm";
import type { OwnDate } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasDate } from "@/store/dates/selectors";
import { addDate, deleteDate, editDate } from "@/store/dates/thunks";
import { selectToday } from "@/store/phone/slice";
import { selectWidgetConfig } from "@/store/records/selectors";
import { selectPartner } from "@/store/sharing/selectors";
import { space } from "@/theme";

import { DateFields } from "./DateFields";
import { PausedDateBanner } from "./PausedDateBanner";

interface Props {
  /** Null for a new date. */
  own: OwnDate | null;
  onSaved: (id: string) => void;
  /** The sheet has closed and left the screen. */
  onGone: () => void;
}

export function DateSheet({ own, onSaved, onGone }: Props): ReactNode {
  const { busy, run } = useCommand();
  const today = useAppSelector(selectToday);
  const { displayedDateId } = useAppSelector(selectWidgetConfig);
  const isShared = useAppSelector((state) => selectPartner(state) !== null);
  const isDeleted = useAppSelector((state) => own !== null && !selectHasDate(state, own.id));
  const [opened] = useState(() =>
    own ? dateFormOf(own, displayedDateId, today) : blankDateForm(today),
  );
  const [open, setOpen] = useState(true);
  const [deleting, setDeleting] = useState(false);
  const saved = isDeleted ? null : own;
  const close = (): void => setOpen(false);

  const form = useFormik({
    initialValues: opened,
    validationSchema: dateFormSchema,
    onSubmit: (values) => {
      const save = saved ? editDate(saved.id, opened, values) : addDate(values);
      run(save, "Your date wasn't saved. Try again.", (id) => {
        close();
        onSaved(id);
      });
    },
  });

  const footer =
    own && deleting ? (
      <>
        <Text role="alert" variant="strong" center>
          {isShared ? "Delete this date for both of you?" : "Delete this date?"}
        </Text>
        {/* "Keep it" takes the place of "Delete date", so that a double tap deletes nothing. */}
        <View style={styles.buttons}>
          <Button
            label="Keep it"
            variant="quiet"
            onPress={() => setDeleting(false)}
            style={styles.button}
          />
          <Button
            label="Delete"
            variant="destructive"
            busy={busy}
            onPress={() => run(deleteDate(own.id), "Your date wasn't deleted. Try again.", close)}
            style={styles.button}
          />
        </View>
      </>
    ) : (
      <>
        {isDeleted && (
          <Banner kind="warning" icon="trash" title="This date was deleted on the other phone" />
        )}
        <View style={styles.buttons}>
          {saved && (
            <Button
              label="Delete date"
              variant="destructive"
              onPress={() => setDeleting(true)}
              style={styles.button}
            />
          )}
          <Button
            label={isDeleted ? "Add it again" : "Save date"}
            busy={busy}
            disabled={!open}
            onPress={form.handleSubmit}
            style={styles.button}
          />
        </View>
      </>
    );

  return (
    <Sheet
      visible={open}
      title={own ? "Edit date" : "New date"}
      unsaved={form.dirty}
      footer={footer}
      onClose={close}
      onHidden={onGone}
    >
      {saved && <PausedDateBanner own={saved} />}
      <DateFields form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
