import type { Plan } from "@/domain/records/model";

import type { PhoneSettings } from "./state";
import type { Seed } from "../samples/seedCounter";

/** How a test's phone begins. */
export interface PhoneOptions extends Partial<PhoneSettings> {
  /** Left out, the app is freshly installed. */
  counter?: Seed;
  plus?: Plan;
}
