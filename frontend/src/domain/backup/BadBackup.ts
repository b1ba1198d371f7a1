import { msg } from "@/locales";

import { Problem } from "../Problem";
import { LIMITS, MB } from "./limits";

const FAULTS = {
  not_zip: msg("That file isn't a SinceWe backup. Choose the .zip file that SinceWe exported."),
  foreign: msg("That zip file holds no SinceWe backup. Choose the one that SinceWe exported."),
  nested: msg(
    "That zip file has another zip file inside. Unzip it once, then choose the one inside.",
  ),
  several: msg("That zip file holds more than one backup. Choose a file with just one."),
  newer: msg("That backup comes from a newer SinceWe. Update the app to import it."),
  cut_short: msg("That backup is cut short, as if it didn't finish copying. Copy it again."),
  damaged: msg("That backup is damaged. Try another copy, or export it again."),
  unreadable_manifest: msg(
    "That backup's manifest isn't valid JSON in UTF-8. Try another copy, or export it again.",
  ),
  invalid: msg(
    "That backup holds a value that SinceWe can't use. Try another copy, or export it again.",
  ),
  future_start: msg(
    "That backup's start date is in the future. Check the date on this phone, or choose another backup.",
  ),
  incomplete: msg(
    "A photo or drawing has been taken out of that backup. Try another copy, or export it again.",
  ),
  bad_file: msg(
    "A photo or drawing in that backup can't be read. Try another copy, or export it again.",
  ),
  encrypted: msg("That zip file has a password. Zip it again without one."),
  unsupported: msg(
    "That zip file is packed in a way SinceWe can't read. Choose the original export.",
  ),
  too_many: msg("A backup can hold up to {limit, number} files, and this one has more.", {
    limit: LIMITS.entries,
  }),
  too_large: msg("A backup can hold up to {limit, number} MB, and this one is larger.", {
    limit: LIMITS.unpackedBytes / MB,
  }),
  part_too_large: msg(
    "A backup can hold {image, number} MB in an image and {text, number} MB of text, and this one has more.",
    { image: LIMITS.fileBytes / MB, text: LIMITS.manifestBytes / MB },
  ),
  too_many_values: msg(
    "A backup's manifest can hold up to {limit, number} values, and this one has more.",
    { limit: LIMITS.values },
  ),
  too_deep: msg(
    "A backup's manifest can be {limit, number} levels deep, and this one is deeper. Try another copy, or export it again.",
    { limit: LIMITS.depth },
  ),
  too_many_notes: msg("A backup can hold up to {limit, number} notes, and this one has more.", {
    limit: LIMITS.notes,
  }),
  too_many_records: msg(
    "A backup can hold up to {limit, number} dates, photos and cards, and this one has more.",
    { limit: LIMITS.records },
  ),
};

export class BadBackup extends Problem {
  /** `where` names the value at fault. It never quotes it, since the message is also logged. */
  constructor(
    fault: keyof typeof FAULTS,
    { where, cause }: { where?: string; cause?: unknown } = {},
  ) {
    super(
      where
        ? msg("{fault} ({where})|whole sentences, then a technical name", {
            fault: FAULTS[fault],
            where,
          })
        : FAULTS[fault],
      {
        cause,
      },
    );
  }
}
