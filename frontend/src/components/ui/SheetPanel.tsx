import { type ReactNode, useState } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, motion, radii, space } from "@/theme";

import { ScreenHeader } from "./ScreenHeader";
import { HEADER_HEIGHT, SheetStackEntry } from "./SheetStack";
import { useEased } from "./useEased";

interface Props {
  raised: boolean;
  title: string;
  onDismiss: () => void;
  onLowered: () => void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const GRIP_HEIGHT = 4;
/** What a notice of four lines needs. */
const NOTICE_HEIGHT = 112;

/** The moving part of a sheet: its backdrop, its slide and its swipe. */
export function SheetPanel({ raised, title, onDismiss, onLowered, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [drag] = useState(() => new Animated.Value(0));
  const shown = useEased(raised ? 1 : 0, {
    from: 0,
    duration: raised ? motion.slow : motion.base,
    onArrive: raised ? undefined : onLowered,
  });
  const slide = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const transform = [{ translateY: Animated.add(slide, drag) }];

  const [panelTop, setPanelTop] = useState(height);
  const underHeader = panelTop + space.sm + GRIP_HEIGHT + HEADER_HEIGHT;
  const noticeTop = panelTop - top >= NOTICE_HEIGHT ? top + space.sm : underHeader;

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drag.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
      Animated.spring(drag, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    });

  return (
    <GestureHandlerRootView style={[styles.fill, !raised && styles.leaving]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: shown }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.dock, { paddingTop: top + space.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => setPanelTop(nativeEvent.layout.y)}
          style={[styles.panel, { paddingBottom: bottom, transform }]}
        >
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
              <View style={styles.grip} />
              <ScreenHeader title={title} exit="close" onExit={onDismiss} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {raised && <SheetStackEntry noticeTop={noticeTop} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Not clipped: a browser would scroll it to the focused button while the panel is still rising.
  fill: { flex: 1 },
  // A second tap on the way out would save twice.
  leaving: { pointerEvents: "box-only" },
  backdrop: { backgroundColor: colors.backdrop },
  dock: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
