import { DamagedData } from "@/domain/envelope";
import { ZERO_STAMP } from "@/domain/records/stamp";
import { type ActiveDevice, type Claim, mayWrite } from "@/domain/sync/activeDevice";
import { type Catalog, isEmptyCatalog } from "@/domain/sync/catalog";
import type { CloudItem } from "@/services/CloudStore";

import {
  findCloudCopy,
  holdsWholeCopy,
  lastWriterOf,
  MARKER_NAME,
  privateFolder,
  writeMarker,
  writerIn,
} from "./cloudCopy";
import { isCloudFailure } from "./eachDespiteFailure";
import { changeRoot, setDeviceRole } from "../records/root";
import { selectDeviceId, selectDeviceRole, selectIdentity, selectRoot } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { nextStamp } from "../records/thunks";
import { type Round, SyncInterrupted } from "../replication/Round";
import type { Thunk } from "../types";

/** The private space holds a counter that isn't this phone's, so nothing is written until the user chooses. */
export class OtherCounter extends Error {
  override name = "OtherCounter";

  /** `catalog` is null if it can't be read. */
  constructor(readonly catalog: Catalog | null) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- only logs show it
    super("The cloud holds another counter");
  }
}

export function newClaim(reason: Claim["reason"], lastWriter = ZERO_STAMP): Thunk<Claim> {
  return (dispatch, getState) => {
    dispatch(stampSeen(lastWriter));
    const term = { writer: dispatch(nextStamp()), deviceId: selectDeviceId(getState()) };
    return { ...term, role: "claiming", reason, adopted: null, hasInherited: false };
  };
}

/** Gives a role to a phone that has none in this cloud account. With nothing to keep, it needs none. */
export function assignRole(round: Round, hasSomethingToKeep: boolean): Thunk {
  return async (dispatch, getState) => {
    const copy = await findCloudCopy(round).catch((error: unknown) => {
      throw error instanceof DamagedData ? new OtherCounter(null) : error;
    });
    const { format1, identity, devices } = selectRoot(getState());
    const isOwn = copy?.format1?.wasWrittenBy(selectDeviceId(getState()), format1?.copyId) === true;
    const isOthers = copy !== null && !isOwn && !isEmptyCatalog(copy.catalog);

    if (isOthers && (!identity || copy.catalog.current?.copyId !== identity.copyId)) {
      throw new OtherCounter(copy.catalog);
    }
    if (!hasSomethingToKeep) return;
    const claim = dispatch(newClaim(isOwn ? "upgrade" : "first", await lastWriterOf(round, copy)));
    const hasGone = !copy && format1?.account === round.account;
    // The account may be someone else's, who could read all that is saved there.
    const isKeptElsewhere =
      identity !== null && Object.values(devices).some((each) => each && each.role !== "claiming");
    const role = isOthers
      ? ({ role: "replaced" } as const)
      : hasGone || (isKeptElsewhere && !isOwn)
        ? ({ role: "copy_gone" } as const)
        : claim;
    await dispatch(
      changeRoot(({ devices }) => ({
        devices: { ...devices, [round.account]: role },
        format1: (format1?.account ?? round.account) === round.account ? null : format1,
      })),
    );
  };
}

/** Stores that this phone may no longer write, and ends the round. */
export function resign(round: Round, role: "replaced" | "copy_gone"): Thunk<Promise<never>> {
  return async (dispatch, getState) => {
    // With no counter there is nothing to reconnect, and the phone is as good as new.
    await dispatch(setDeviceRole(round.account, selectIdentity(getState()) ? { role } : undefined));
    throw new SyncInterrupted();
  };
}

/** What the cloud says of this phone's term. One metadata call, while it lasts. */
export function checkTerm(
  round: Round,
  device: Claim | ActiveDevice,
): Thunk<Promise<"stands" | "replaced" | "copy_gone">> {
  return async (dispatch, getState) => {
    if (device.deviceId !== selectDeviceId(getState())) return "replaced";
    const folder = privateFolder(round);
    const marker = await folder.stat(
      device.role === "active" ? device.marker : { name: MARKER_NAME },
    );
    if (device.role === "active" && marker?.version === device.marker.version) return "stands";

    const writer = await writerIn(round, marker);
    if (device.role === "claiming") return writer && writer > device.writer ? "replaced" : "stands";
    if (!marker) return (await holdsWholeCopy(round)) ? "replaced" : "copy_gone";
    if (writer && writer !== device.writer) return "replaced";
    await dispatch(
      setDeviceRole(round.account, {
        ...device,
        marker: await writeMarker(round, device.writer, marker),
      }),
    );
    return "stands";
  };
}

/** Ends the round unless this is still the active device. */
export function confirmActive(round: Round): Thunk {
  return async (dispatch, getState) => {
    const device = selectDeviceRole(getState());
    const term = mayWrite(device) ? await dispatch(checkTerm(round, device)) : "replaced";
    if (term !== "stands") await dispatch(resign(round, term));
  };
}

/** Names this phone in the cloud. With no room for that it removes the old name, which stops the old phone too. */
export function recordClaim(
  round: Round,
  { writer, deviceId }: Claim,
): Thunk<Promise<CloudItem | null>> {
  return async (dispatch, getState) => {
    const folder = privateFolder(round);
    const old = await folder.stat({ name: MARKER_NAME });
    const oldWriter = (await writerIn(round, old)) ?? ZERO_STAMP;
    if (oldWriter > writer || deviceId !== selectDeviceId(getState()))
      return dispatch(resign(round, "replaced"));
    if (oldWriter === writer) return old;
    try {
      return await writeMarker(round, writer, old);
    } catch (error) {
      if (!isCloudFailure(error, "full")) throw error;
      if (old) await folder.remove(old);
      return null;
    }
  };
}
