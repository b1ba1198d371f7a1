import { expect, test } from "vitest";

import { sinceLine } from "./sinceLine";

test.each([
  ["Together", "Since 1 May"],
  ["Since we met", "1 May"],
  ["since that night", "1 May"],
  ["Sincerely yours", "Since 1 May"],
])("under the label %s, the date reads %s", (label, line) => {
  expect(sinceLine(label, "1 May", "en-GB")).toBe(line);
});
