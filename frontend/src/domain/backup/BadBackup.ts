import { Problem } from "../Problem";
import { LIMITS, MB } from "./limits";

const ANOTHER_COPY = "Try another copy, or export it again.";

const count = (limit: number): string => limit.toLocaleString("en");
const inMegabytes = (bytes: number): string => `${count(bytes / MB)} MB`;

const FAULTS = {
  not_zip: "That file isn't a SinceWe backup. Choose the .zip file that SinceWe exported.",
  foreign: "That zip file holds no SinceWe backup. Choose the one that SinceWe exported.",
  nested: "That zip file has another zip file inside. Unzip it once, then choose the one inside.",
  several: "That zip file holds more than one backup. Choose a file with just one.",
  newer: "That backup comes from a newer SinceWe. Update the app to import it.",
  cut_short: "That backup is cut short, as if it didn't finish copying. Copy it again.",
  damaged: `That backup is damaged. ${ANOTHER_COPY}`,
  unreadable_manifest: `That backup's manifest isn't valid JSON in UTF-8. ${ANOTHER_COPY}`,
  invalid: `That backup holds a value that SinceWe can't use. ${ANOTHER_COPY}`,
  future_start:
    "That backup's start date is in the future. Check the date on this phone, or choose another backup.",
  incomplete: `A photo or drawing has been taken out of that backup. ${ANOTHER_COPY}`,
  bad_file: `A photo or drawing in that backup can't be read. ${ANOTHER_COPY}`,
  encrypted: "That zip file has a password. Zip it again without one.",
  unsupported: "That zip file is packed in a way SinceWe can't read. Choose the original export.",
  too_many: `A backup can hold up to ${count(LIMITS.entries)} files, and this one has more.`,
  too_large: `A backup can hold up to ${inMegabytes(LIMITS.unpackedBytes)}, and this one is larger.`,
  part_too_large: `A backup can hold ${inMegabytes(LIMITS.fileBytes)} in an image and ${inMegabytes(LIMITS.manifestBytes)} of text, and this one has more.`,
  too_many_values: `A backup's manifest can hold up to ${count(LIMITS.values)} values, and this one has more.`,
  too_deep: `A backup's manifest can be ${LIMITS.depth} levels deep, and this one is deeper. ${ANOTHER_COPY}`,
  too_many_notes: `A backup can hold up to ${count(LIMITS.notes)} notes, and this one has more.`,
  too_many_records: `A backup can hold up to ${count(LIMITS.records)} dates, photos and cards, and this one has more.`,
};

export class BadBackup extends Problem {
  /** `where` names the value at fault. It never quotes it, since the message is also logged. */
  constructor(
    fault: keyof typeof FAULTS,
    { where, cause }: { where?: string; cause?: unknown } = {},
  ) {
    super(where ? `${FAULTS[fault]} (${where})` : FAULTS[fault], { cause });
  }
}
