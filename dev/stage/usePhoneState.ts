import { useSyncExternalStore } from "react";

import type { PhoneLink } from "./PhoneLink";
import type { PhoneState } from "../phone/state";

export function usePhoneState({ known }: PhoneLink): PhoneState {
  return useSyncExternalStore(known.subscribe, known.get).state;
}
