import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectTugToFeel } from "@/store/notes/selectors";
import { notesChanged } from "@/store/notes/slice";

import { TugCard } from "./TugCard";

export function TugOverlay(): ReactNode {
  const dispatch = useAppDispatch();
  const tug = useAppSelector(selectTugToFeel);
  return tug && <TugCard key={tug.id} onDone={() => dispatch(notesChanged({ tug: null }))} />;
}
