import { type ReactNode, useEffect, useEffectEvent } from "react";
import ToastMessage, { type ToastConfig } from "react-native-toast-message";

import type { MessageKind } from "./messageLooks";
import { ToastCard } from "./ToastCard";

interface Props {
  message: { tone: MessageKind; text: string };
  /** Its time is up, or it was tapped or swiped away. */
  onHidden: () => void;
}

const GLANCE_MS = 2500;
const READING_MS_PER_CHARACTER = 45;

function cardFor(kind: MessageKind): ToastConfig[string] {
  return function draw({ isVisible, text1 = "", hide }) {
    return isVisible && <ToastCard kind={kind} text={text1} onPress={() => hide()} />;
  };
}

const CONFIG = { info: cardFor("info"), success: cardFor("success"), error: cardFor("error") };

/** Mount one at a time: of several, the library uses whichever rendered last. */
export function Toast({ message, onHidden }: Props): ReactNode {
  const hide = useEffectEvent(onHidden);
  useEffect(() => {
    ToastMessage.show({
      type: message.tone,
      text1: message.text,
      visibilityTime: GLANCE_MS + message.text.length * READING_MS_PER_CHARACTER,
      onHide: () => hide(),
    });
  }, [message]);

  return <ToastMessage config={CONFIG} topOffset={0} />;
}
