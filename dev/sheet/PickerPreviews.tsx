import type { ReactNode } from "react";

import { SceneView } from "@/components/widget/SceneView";
import { noteTemplates } from "@/domain/notes/scenes";
import { WIDGET_FORMAT } from "@/domain/widget/container";
import { previewOf } from "@/domain/widget/counter/preview";
import { type NoteFile, notesFace } from "@/domain/widget/noteFiles";

import { drawn, sampleLook, TODAY } from "./samples";

const COUPLE = { days: 847, uris: drawn(0) };
const NOTE: NoteFile = {
  format: WIDGET_FORMAT,
  id: "",
  kind: "text",
  sentOn: TODAY,
  slots: { text: "Thinking of you" },
};

const PREVIEWS = {
  counter: previewOf(sampleLook(COUPLE, "classic"), TODAY, "small", COUPLE.uris),
  notes: {
    face: notesFace(noteTemplates("Your partner", false), [NOTE], TODAY, "medium"),
    pictures: {},
  },
};

/** What Android's widget picker shows, at twice the size for a sharp picture. */
export function PickerPreviews(): ReactNode {
  return Object.entries(PREVIEWS).map(([name, preview]) => (
    <div key={name} id={name} style={{ width: "fit-content" }}>
      <SceneView {...preview} width={preview.face.scene.width * 2} />
    </div>
  ));
}
