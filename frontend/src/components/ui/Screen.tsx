import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { groundGradient, space } from "@/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";

interface Props extends ScreenHeaderProps {
  /**
   * Off for a list or a canvas, which then gets the whole area with no padding.
   * With no footer, it keeps its own end clear with `useBottomInset`.
   */
  scroll?: boolean;
  /** Stays above the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  scroll = true,
  footer,
  contentStyle,
  children,
  ...header
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const paddingBottom = space.xxl + (footer ? 0 : bottom);
  return (
    <LinearGradient {...groundGradient} style={styles.fill}>
      {/* Android draws edge to edge and doesn't resize the window, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.fill, { paddingTop: top }]}
      >
        <ScreenHeader {...header} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
