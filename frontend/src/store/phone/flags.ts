import { type Format, unlessDamaged, unwrap, wrap } from "@/domain/envelope";

import type { Thunk } from "../types";
import { type Flag, FLAGS, type Flags, flagsChanged } from "./slice";

const keyOf = (flag: Flag): string => `flags/${flag}`;
const SET_AT: Format<number> = { version: 1, isValid: (value) => typeof value === "number" };

/** A flag is set if its key exists, so damage to the value loses only its time. */
export function loadFlags(): Thunk {
  return async (dispatch, _, { keyValues, log }) => {
    const report = (error: Error): void => log.error("A flag's time is damaged", error);
    const texts = await keyValues.read(FLAGS.map(keyOf));
    const flags: Flags = {};
    for (const [index, flag] of FLAGS.entries()) {
      const text = texts[index];
      if (typeof text !== "string") continue;
      flags[flag] = (await unlessDamaged(() => unwrap(text, SET_AT), report)) ?? 0;
    }
    dispatch(flagsChanged(flags));
  };
}

/** It counts at once. On a full disk it lasts only until the app closes, and holds nothing up. */
export function setFlag(flag: Flag): Thunk {
  return async (dispatch, _, { clock, keyValues, log }) => {
    const now = clock.now();
    dispatch(flagsChanged({ [flag]: now }));
    await keyValues
      .write([[keyOf(flag), wrap(now, SET_AT)]])
      .catch((error: unknown) => log.error(`The flag ${flag} wasn't stored`, error));
  };
}

export function clearFlags(flags: readonly Flag[]): Thunk {
  return async (dispatch, _, { keyValues }) => {
    await keyValues.remove(flags.map(keyOf));
    dispatch(flagsChanged(Object.fromEntries(flags.map((flag) => [flag, undefined]))));
  };
}
