import { mayWrite } from "@/domain/sync/activeDevice";
import { msg } from "@/locales";

import { assignRole, OtherCounter } from "./activeDevice";
import { eachDespiteFailure, isCloudFailure } from "./eachDespiteFailure";
import { collectReply } from "./pairing/inviteReply";
import { continueJoining, endsTheJoin } from "./pairing/join";
import { endSharing } from "./pairing/leave";
import { PrivateSpace } from "./PrivateSpace";
import { SharedSpace } from "./SharedSpace";
import { runTasks } from "./tasks";
import { type CounterReplica, replicaOf } from "../counters/CounterReplica";
import { removeOwnFormat1Items, takeFormat1Items } from "../migrations/sharedSpace";
import { selectPairThreads } from "../notes/selectors";
import { reportFailure } from "../notices/thunks";
import { selectDeviceRole, selectIdentity, selectIsActiveDevice } from "../records/selectors";
import type { Round } from "../replication/Round";
import { applyPairingEvent } from "../sharing/keyring";
import {
  selectJoining,
  selectKeyring,
  selectLeaveTasks,
  selectMembership,
} from "../sharing/selectors";
import type { Thunk } from "../types";

interface Shared {
  space: SharedSpace;
  replica: CounterReplica;
}

/** Null if this phone may not write there, or has nothing to keep and isn't about to. */
export function openPrivateSpace(
  round: Round,
  { isAboutToJoin = false } = {},
): Thunk<Promise<PrivateSpace | null>> {
  return async (dispatch, getState) => {
    const hasSomethingToKeep =
      isAboutToJoin || Boolean(selectIdentity(getState()) ?? selectJoining(getState()));
    if (!selectDeviceRole(getState())) await dispatch(assignRole(round, hasSomethingToKeep));
    const device = selectDeviceRole(getState());
    return mayWrite(device) ? dispatch(PrivateSpace.open(round, device)) : null;
  };
}

/**
 * One whole sync. Records and notes go first, to the partner and then the private space, and images
 * last. It gives how many of the partner's items can't be read.
 */
export function syncSpaces(round: Round): Thunk<Promise<number>> {
  return async (dispatch, getState) => {
    const runOwedTasks = (mayBeRestored: Round["mayBeRestored"]): Promise<void> => {
      const owed = selectKeyring(getState()).tasks.filter(({ kind }) => kind !== "confirm");
      return dispatch(runTasks({ ...round, mayBeRestored }, owed));
    };

    const privateSpace = await dispatch(openPrivateSpace(round)).catch(async (error: unknown) => {
      if (!(error instanceof OtherCounter)) throw error;
      const { current, earlier = [], keyring } = error.catalog ?? {};
      const joining = keyring?.pairing.stage === "joining" ? keyring.pairing : null;
      const copyIds = [current, joining, ...earlier].flatMap((entry) => entry?.copyId ?? []);
      await eachDespiteFailure(
        () => Promise.reject(error),
        () => runOwedTasks((copyId) => copyIds.includes(copyId)),
      );
      return null;
    });
    if (!selectIsActiveDevice(getState())) return 0;

    let shared = null as Shared | null;
    let areLeavesSaved = false;
    await eachDespiteFailure(
      () => dispatch(collectReply()),
      async () => (shared = await dispatch(pullFromPartner(round, privateSpace))),
      () => shared && dispatch(publishToPartner(round, shared)),
      async () => {
        if (selectLeaveTasks(getState()).length > 0) await privateSpace?.publish();
        areLeavesSaved = true;
      },
      () => runOwedTasks(() => !areLeavesSaved),
      () => dispatch(publishThenConfirm(round, privateSpace)),
      () => shared?.space.exchangeImages(shared.replica),
      () => privateSpace?.transferImages(),
    );
    return Object.keys(shared?.space.state.now.unreadable ?? {}).length;
  };
}

/** Null if there is no partner or invite to sync with. */
function pullFromPartner(
  round: Round,
  privateSpace: PrivateSpace | null,
): Thunk<Promise<Shared | null>> {
  return async (dispatch, getState) => {
    const state = getState();
    const [membership, threads, identity] = [
      selectMembership(state),
      selectPairThreads(state),
      selectIdentity(state),
    ];
    // Another account can't see the space, but it is still there.
    if (membership?.account !== round.account || !threads || !identity) return null;

    const replica = dispatch(replicaOf(identity.storageId, threads));
    const onOwnLeave = (): Promise<void> => dispatch(endSharing("self"));
    const options = {
      replica,
      thread: threads.outgoing,
      isBackedUp: privateSpace?.hasImage,
      onOwnLeave,
    };
    const space = await dispatch(SharedSpace.open(round, membership, options));
    try {
      await space.pullPartner();
      const hasLeftInFormat1 =
        membership.hasFormat1 && (await dispatch(takeFormat1Items(round, membership, replica)));
      const hasLeft = hasLeftInFormat1 === true || space.partnersHeader?.left !== undefined;
      // What this person's last phone had sent must be among what is owed.
      await space.pullOwn().catch((error: unknown) => {
        if (!hasLeft || !isCloudFailure(error, "gone")) throw error;
      });
      if (hasLeft) return await dispatch(endSharing("partner")).then(() => null);
      await dispatch(applyPairingEvent({ type: "noted", facts: { isPaused: false } }));
      return { space, replica };
    } catch (error) {
      if (!isCloudFailure(error, "gone")) throw error;
      if (membership.stage === "inviting") await dispatch(endSharing("self"));
      return dispatch(applyPairingEvent({ type: "noted", facts: { isPaused: true } })).then(
        () => null,
      );
    }
  };
}

function publishToPartner(round: Round, { space, replica }: Shared): Thunk {
  return async (dispatch, getState) => {
    await space.publish(replica).catch((error: unknown) => {
      // The next sync then looks for this phone's own index, and finds that sharing is paused.
      if (isCloudFailure(error, "gone")) space.state.isVerified = false;
      throw error;
    });
    const membership = selectMembership(getState());
    if (membership?.hasFormat1 && space.partnersHeader) {
      await dispatch(removeOwnFormat1Items(round, membership));
      await dispatch(applyPairingEvent({ type: "noted", facts: { hasFormat1: false } }));
    }
  };
}

/** What can't be undone at the server waits until the private space holds the keys that follow from it. */
function publishThenConfirm(round: Round, privateSpace: PrivateSpace | null): Thunk {
  return async (dispatch, getState) => {
    const { pairing, tasks } = selectKeyring(getState());
    // A restore can take the pairing back to before it read the part that a queued task would erase.
    const unread = "ticket" in pairing ? pairing.ticket.id : null;
    const confirms = tasks.filter((task) => task.kind === "confirm" && task.claim.id !== unread);
    await (pairing.stage === "joining" || confirms.length > 0
      ? privateSpace?.publishAsActive()
      : privateSpace?.publish());
    await eachDespiteFailure(
      () =>
        pairing.stage === "joining" &&
        dispatch(continueJoining(round, pairing)).catch((error: unknown) => {
          if (!endsTheJoin(error)) throw error;
          dispatch(
            reportFailure(error, msg("Joining didn't finish. Ask your partner for a new invite.")),
          );
        }),
      () => dispatch(runTasks(round, confirms)),
    );
  };
}
