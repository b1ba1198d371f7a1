import { type PendingTask, tasksOfKind } from "@/domain/sharing/pairingState";
import { mayWrite } from "@/domain/sync/activeDevice";

import { checkTerm } from "./activeDevice";
import { isIndex, MARKER_NAME, privateFolder } from "./cloudCopy";
import { findFormat1Copy, retireFormat1 } from "../migrations/privateSpace";
import { changeRoot } from "../records/root";
import { selectDeviceId, selectDeviceRole, selectRoot } from "../records/selectors";
import { inBatches, type Round } from "../replication/Round";
import { changeKeyring } from "../sharing/keyring";
import { selectKeyring } from "../sharing/selectors";
import type { State, Thunk } from "../types";

export const selectIsErasePending = (state: State): boolean =>
  tasksOfKind(selectKeyring(state), "erase").length > 0;

/** Clears the private space after "Delete all data", unless another phone had taken over by then. */
export function finishErasing(round: Round): Thunk {
  return async (dispatch, getState) => {
    const isHere = ({ account }: PendingTask): boolean =>
      (account ?? round.account) === round.account;
    const isErase = (task: PendingTask): boolean => task.kind === "erase" && isHere(task);
    const erases = tasksOfKind(selectKeyring(getState()), "erase").filter(isHere);
    if (erases.length === 0) return;

    // Listed before the term is checked, so that nothing of a later phone's can be among them.
    const folder = privateFolder(round);
    const items = await folder.list();
    const [device, { format1 }] = [selectDeviceRole(getState()), selectRoot(getState())];
    const isOwn = mayWrite(device)
      ? (await dispatch(checkTerm(round, device))) !== "replaced"
      : !items.some(isIndex) &&
        (await findFormat1Copy(round, items))?.wasWrittenBy(
          selectDeviceId(getState()),
          format1?.copyId,
        ) !== false;

    if (isOwn) {
      await dispatch(
        changeKeyring(({ tasks }) => ({
          tasks: tasks.map((task) => (isErase(task) ? { ...task, isAllowed: true } : task)),
        })),
      );
      const rest = (await retireFormat1(round, items)).filter((item) => !isIndex(item));
      // Indexes go first, so that a part is never offered as the whole, and the marker last.
      for (const stage of [
        items.filter(isIndex),
        ...[false, true].map((last) => rest.filter(({ name }) => (name === MARKER_NAME) === last)),
      ]) {
        await inBatches(round, stage, (item) => folder.remove(item));
      }
    }

    // A phone that had been replaced was no longer sharing, so its leave notice must not go out.
    const wasActive = isOwn || erases.some(({ isAllowed }) => isAllowed);
    await dispatch(
      changeRoot(({ devices }) => ({
        devices: { ...devices, [round.account]: undefined },
        format1: null,
      })),
    );
    await dispatch(
      changeKeyring(({ tasks }) => ({
        tasks: tasks.filter((task) => !(wasActive ? isErase(task) : isHere(task))),
      })),
    );
  };
}
