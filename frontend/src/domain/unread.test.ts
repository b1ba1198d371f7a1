import { describe, expect, it } from "vitest";

import { stampAfter, ZERO_STAMP } from "./records/stamp";
import { afterReading, isUnread } from "./unread";

const [first, second, third] = [1, 2, 3].map((time) => ({
  stamp: stampAfter(ZERO_STAMP, time, "abcdef01"),
}));

describe("a note", () => {
  const read = afterReading(second, null, "2026-06-15");

  it("is unread until it, or a later one, has been read", () => {
    expect(isUnread(first, null)).toBe(true);
    expect([first, second, third].map((note) => isUnread(note, read))).toEqual([
      false,
      false,
      true,
    ]);
  });

  it("for a later day is unread on that day, and reading it leaves later notes read", () => {
    const letter = { ...first, opensOn: "2026-06-20" };
    expect(isUnread(letter, read)).toBe(true);
    const after = afterReading(letter, read, "2026-06-20");
    expect([isUnread(letter, after), isUnread(second, after)]).toEqual([false, false]);
    expect(isUnread(letter, afterReading(third, after, "2026-06-19"))).toBe(false);
  });
});
