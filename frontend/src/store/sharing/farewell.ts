import { pack } from "@/domain/envelope";

import { type CloudFolder, UNCHANGING } from "../sync/CloudFolder";

const LEFT_ITEM = "left";

/** The one who is left answers with the same item, which tells the other that they know. */
export function sayFarewell(shared: CloudFolder): Promise<void> {
  return shared.publish(LEFT_ITEM, UNCHANGING, async () => pack(true));
}

export function hasSaidFarewell(shared: CloudFolder): boolean {
  return shared.items(LEFT_ITEM).some(({ fromPartner }) => !fromPartner);
}

/** Only an item that opens under the pair key counts: anyone in the space could write the name. */
export async function whoSaidFarewell(shared: CloudFolder): Promise<"partner" | "self" | null> {
  if (!(await shared.fetch(LEFT_ITEM))) return null;
  return shared.items(LEFT_ITEM).some(({ fromPartner }) => fromPartner) ? "partner" : "self";
}
