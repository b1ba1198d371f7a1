import type { ReactNode } from "react";

import { SceneView } from "@/components/widget/SceneView";
import { previewOf } from "@/domain/widget/counter/preview";

import { drawn, sampleLook, sampleNote, TODAY } from "./samples";

const COUPLE = { days: 847, uris: drawn(0) };
const WAITING = { days: 353, uris: drawn(1), kind: "countdown" } as const;

const PREVIEWS = {
  counter: previewOf(sampleLook(COUPLE, "classic"), TODAY, "small", COUPLE.uris),
  countdown: previewOf(sampleLook(WAITING, "classic"), TODAY, "small", WAITING.uris),
  notes: { face: sampleNote("Thinking of you", "medium", "Your partner"), pictures: {} },
};

/** What Android's widget picker shows, at twice the size for a sharp picture. */
export function PickerPreviews(): ReactNode {
  return Object.entries(PREVIEWS).map(([name, preview]) => (
    <div key={name} id={name} style={{ width: "fit-content" }}>
      <SceneView {...preview} width={preview.face.scene.width * 2} />
    </div>
  ));
}
