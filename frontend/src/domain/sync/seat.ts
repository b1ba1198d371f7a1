import { type Day, isDay } from "../calendar";
import type { MemberId } from "../records/model";
import { isName, isPlainObject } from "../records/shape";

/** Enough of a counter to recognise it before downloading it. */
export interface CloudCounter {
  startDate: Day;
  label: string;
  shared: boolean;
}

/** Says whose copy the private space holds, and the one install that may write to it. */
export interface Seat {
  copyId: string;
  counterId: string;
  memberId: MemberId;
  deviceId: string;
  counter: CloudCounter;
  /** Never stored. It makes the seat differ from a whole one, so that it is written again. */
  fromSpare?: true;
}

export function isSeat(value: unknown): value is Seat {
  if (!isPlainObject(value) || !isPlainObject(value.counter)) return false;
  const { startDate, label, shared } = value.counter;
  return (
    [value.copyId, value.counterId, value.memberId, value.deviceId].every(isName) &&
    isDay(startDate) &&
    typeof label === "string" &&
    typeof shared === "boolean"
  );
}
