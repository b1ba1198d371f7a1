import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

import type { Size } from "@/domain/geometry";
import { type Note, noteFile } from "@/domain/notes/note";

import { useThumbnail } from "../../photos/useThumbnail";
import { NotePicture } from "../NotePicture";

interface Props {
  note: Note;
}

/** Fills its parent with a note's drawing, or with a small copy of its photo. */
export function Thumbnail({ note }: Props): ReactNode {
  if (note.kind === "photo" && note.size) return <SmallPhoto note={note} size={note.size} />;
  return <NotePicture note={note} compact />;
}

/** Where no copy can be made, as on a full disk, the photo itself shows. */
function SmallPhoto({ note, size }: Props & { size: Size }): ReactNode {
  const uri = useThumbnail(noteFile(note) ?? "", size);
  if (uri === null) return <NotePicture note={note} compact />;
  return uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />;
}
