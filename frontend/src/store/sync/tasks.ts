import { DamagedData } from "@/domain/envelope";
import { type PendingTask, type Task, TASK_LIFETIME_MS } from "@/domain/sharing/pairingState";
import { confirmTask, invitersPairing, leaveTask } from "@/domain/sharing/transition";

import { eachDespiteFailure } from "./eachDespiteFailure";
import { forgottenAsExpired } from "./pairing/inviteReply";
import { cancelJoin } from "./pairing/join";
import { advanceLeave } from "./pairing/leave";
import type { Round } from "../replication/Round";
import { changeKeyring } from "../sharing/keyring";
import { openPart } from "../sharing/sealedParts";
import type { Thunk } from "../types";

/** Gives each task a turn. One that fails stays queued and fails the sync, which is then retried. */
export function runTasks(round: Round, tasks: readonly PendingTask[]): Thunk {
  return (dispatch, _, { clock }) =>
    eachDespiteFailure(
      ...tasks.map((task) => async () => {
        const dueAt = "notBefore" in task && task.notBefore ? task.notBefore : null;
        if (dueAt !== null && clock.now() < dueAt) return;
        const isOverdue = clock.now() >= (dueAt ?? task.queuedAt) + TASK_LIFETIME_MS;
        const canRun = (task.account ?? round.account) === round.account;
        const queue = canRun ? await dispatch(run(round, task, isOverdue)) : isOverdue && [];
        if (queue)
          await dispatch(
            changeKeyring((keyring) => ({
              tasks: keyring.tasks.filter((each) => each !== task),
              queue,
            })),
          );
      }),
    );
}

/** Gives the tasks that take its place, or null if it must wait. */
function run(round: Round, task: PendingTask, isOverdue: boolean): Thunk<Promise<Task[] | null>> {
  return async (dispatch, _, { invites }) => {
    switch (task.kind) {
      case "leave":
        return dispatch(advanceLeave(round, task, isOverdue));
      case "withdraw":
        return dispatch(withdraw(task));
      case "cancel_join":
        return dispatch(cancelJoin(round, task.joining));
      case "confirm":
        return invites
          .confirmSaved(task.claim)
          .catch(forgottenAsExpired)
          .then(() => []);
      case "close":
        return round.cloud.closeSpace(task.address).then(() => []);
      case "erase":
        // It must come before all else in a sync, so `finishErasing` runs it.
        return null;
    }
  };
}

/** Someone who accepted the invite before it could be withdrawn is owed a leave notice. */
function withdraw({ claim, invite }: Task & { kind: "withdraw" }): Thunk<Promise<Task[]>> {
  return async (_, __, { cipher, invites, log }) => {
    const progress = await invites.cancel(claim).catch(forgottenAsExpired);
    if (!invite) return [];
    try {
      if (progress.status === "accepted") {
        const reply = await openPart(cipher, invite.ticket, "reply", progress.reply ?? "");
        return [leaveTask(invitersPairing(invite, reply, "")), confirmTask(invite)];
      }
    } catch (error) {
      if (!(error instanceof DamagedData)) throw error;
      log.error("The reply to a withdrawn invite can't be read", error);
    }
    return [{ kind: "close", account: invite.account, address: invite.channel.ownAddress }];
  };
}
