import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { space } from "@/theme";

import type { MessageKind } from "./messageLooks";
import { ToastCard } from "./ToastCard";

function toastOf(kind: MessageKind): ToastConfig[string] {
  return function draw({ isVisible, text1, text2 }) {
    return isVisible && <ToastCard kind={kind} title={text1} message={text2} />;
  };
}

const CONFIG = { info: toastOf("info"), success: toastOf("success"), error: toastOf("error") };

/** Draws what `Toast.show` is given. */
export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.sm} />;
}
