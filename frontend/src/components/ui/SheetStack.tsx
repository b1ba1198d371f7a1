import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, space } from "@/theme";

interface Props {
  /** Drawn once, above the screen or above the frontmost sheet. */
  notice: ReactNode;
  children: ReactNode;
}

interface Stack {
  notice: ReactNode;
  /** The open sheets, with the frontmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

/** A notice keeps below a header, so that Back and Close stay in reach. */
export const HEADER_HEIGHT = sizes.target + 2 * space.sm;

const StackContext = createContext<Stack>({
  notice: null,
  sheetIds: [],
  setSheetIds: () => undefined,
});

/** A sheet is a window of its own, which nothing outside it can cover, so the notice moves in. */
export function SheetStack({ notice, children }: Props): ReactNode {
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ notice, sheetIds, setSheetIds }), [notice, sheetIds]);
  return (
    <StackContext value={stack}>
      {children}
      {sheetIds.length === 0 && <View style={[styles.layer, { top }]}>{notice}</View>}
    </StackContext>
  );
}

/** Counts its sheet as open, and draws the notice while that sheet is the frontmost. */
export function SheetStackEntry({ noticeTop }: { noticeTop: number }): ReactNode {
  const id = useId();
  const { notice, sheetIds, setSheetIds } = useContext(StackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((each) => each !== id));
  }, [id, setSheetIds]);

  return sheetIds.at(-1) === id && <View style={[styles.layer, { top: noticeTop }]}>{notice}</View>;
}

export function useHasOpenSheet(): boolean {
  return useContext(StackContext).sheetIds.length > 0;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
