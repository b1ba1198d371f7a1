import { indexFormat, isItemRef, type ItemRef } from "./cloudIndex";
import { isPlainObject } from "../records/shape";

/** It rides in the index, so it can't arrive before anything that was sent before it. */
export interface LeaveNotice {
  /** False once the counter has been deleted or is shared again, when nothing more can enter it. */
  stillReceives: boolean;
  /** This member has seen that the other has all they can be given. */
  isSettled: boolean;
}

/** The header of a member's index in the shared space. */
export interface SharedHeader {
  /** The images that this member has put there, by id. */
  offers: Readonly<Record<string, ItemRef>>;
  /** The ids of the images that they lack. */
  wants: string[];
  /** Their private space has every image that their phone has. */
  isBackedUp: boolean;
  left?: LeaveNotice;
}

export const SHARED_INDEX = indexFormat<SharedHeader>(
  ({ offers, wants, left }) =>
    isPlainObject(offers) &&
    Object.values(offers).every(isItemRef) &&
    Array.isArray(wants) &&
    (left === undefined || isPlainObject(left)),
);
