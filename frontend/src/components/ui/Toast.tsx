import { type ReactNode, useEffect, useEffectEvent } from "react";
import ToastMessage, { type ToastConfig } from "react-native-toast-message";

import { hasCjk } from "./cjk";
import type { MessageKind } from "./messageLooks";
import { ToastCard } from "./ToastCard";

interface Props {
  message: { tone: MessageKind; text: string };
  /** Its time is up, or it was tapped or swiped away. */
  onHidden: () => void;
}

const GLANCE_MS = 2500;
/** A CJK character says as much as two or three letters. */
const READING_MS = { letter: 45, cjk: 110 };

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
    const perCharacter = hasCjk(message.text) ? READING_MS.cjk : READING_MS.letter;
    ToastMessage.show({
      type: message.tone,
      text1: message.text,
      visibilityTime: GLANCE_MS + message.text.length * perCharacter,
      onHide: () => hide(),
    });
  }, [message]);

  return <ToastMessage config={CONFIG} topOffset={0} />;
}
