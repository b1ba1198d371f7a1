import { useSyncExternalStore } from "react";

import type { PhoneLink } from "./PhoneLink";
import type { SystemState } from "../phone/state";

export function useSystemState({ known }: PhoneLink): SystemState {
  return useSyncExternalStore(known.subscribe, known.get).state;
}
