import { pushCardName } from "@/domain/notes/pushCard";

import type { Seal } from "../../sealing";
import type { Pair } from "../selectors";

/** Each way has names of its own, so that nothing sealed for one can be passed off on another. */
export function sealFor(
  way: "relay" | "receipt" | "push",
  id: string,
  pair: Pair,
  author = pair.self,
): Seal {
  return { key: pair.key, author, name: way === "push" ? pushCardName(id) : `${way}_${id}` };
}
