import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  page: string | null;
}

const DOUBLE_TAP_MS = 400;

/** Takes every touch just after the page changes, since a second tap would land on the new one. */
export function DoubleTapGuard({ page }: Props): ReactNode {
  const [settledPage, setSettledPage] = useState(page);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPage(page), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [page]);

  if (page === settledPage) return null;
  return <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}
