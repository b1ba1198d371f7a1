/** Readers skip a file of any other format. */
export const WIDGET_FORMAT = 1;

/** The folders of the container that the app shares with its widgets. */
export const WIDGET_FOLDERS = {
  counter: "counter",
  snapshots: "counter/snapshots",
  counterImages: "counter/images",
  notes: "notes",
  noteTemplates: "notes/templates",
  alertPhrases: "notes/phrases",
  receivedNotes: "notes/received",
  unsentNotes: "notes/unsent",
  noteImages: "notes/images",
} as const;

export const SNAPSHOT_FOLDERS = {
  counter: WIDGET_FOLDERS.snapshots,
  countdown: "counter/countdown",
} as const;

export interface WidgetFile {
  format: typeof WIDGET_FORMAT;
}
