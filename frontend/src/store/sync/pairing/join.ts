import { DamagedData } from "@/domain/envelope";
import { ZERO_STAMP } from "@/domain/records/stamp";
import type { Rest } from "@/domain/sharing/inviteParts";
import { type Joining, type Task, threadOf } from "@/domain/sharing/pairingState";
import { SharingError } from "@/domain/sharing/SharingError";
import { confirmTask, joinersPairing, leaveTask } from "@/domain/sharing/transition";
import { msg } from "@/locales";
import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import { endSharing } from "./leave";
import { bringBelongings, identityOf, summarizeCopy, switchTo } from "../../counters/copies";
import { replicaOf } from "../../counters/CounterReplica";
import { gatherThread } from "../../notes/storage/archive";
import { showNotice } from "../../notices/thunks";
import type { Round } from "../../replication/Round";
import { applyPairingEvent } from "../../sharing/keyring";
import { openPart, sealPart } from "../../sharing/sealedParts";
import type { Thunk } from "../../types";
import { isCloudFailure } from "../eachDespiteFailure";
import { SharedSpace } from "../SharedSpace";

/**
 * Takes a join from wherever it stands to its end. Every step is safe to repeat. The private space must
 * hold the join already, so that if the inviter hears of it, this person's next phone does too.
 */
export function continueJoining(round: Round, joining: Joining): Thunk {
  return async (dispatch, _, { clock }) => {
    if (round.account !== joining.account)
      throw new SharingError("other_account", round.cloud.name);
    try {
      const rest = joining.rest ?? (await dispatch(sendReply(joining)));
      if (!joining.rest) await dispatch(applyPairingEvent({ type: "join_accepted", rest }));
      await dispatch(adoptCounter(round, joining, rest));
      await dispatch(applyPairingEvent({ type: "join_finished", at: clock.now() }));
    } catch (error) {
      if (endsTheJoin(error)) await dispatch(endSharing("self"));
      throw error;
    }
    const text = msg("You and {name} now share one counter.", { name: joining.preview.nickname });
    dispatch(showNotice("success", text));
  };
}

/** Whether a failure is one that no later try can get past. */
export function endsTheJoin(error: unknown): boolean {
  if (error instanceof ServerError) return ["used", "expired", "unknown"].includes(error.failure);
  return error instanceof DamagedData || isCloudFailure(error, "gone");
}

/** If the reply reached the server, the inviter takes this person for a partner, and is owed a leave notice. */
export function cancelJoin({ cloud }: Round, joining: Joining): Thunk<Promise<Task[]>> {
  return async (dispatch, _, { invites }) => {
    const { account, reply, ticket } = joining;
    try {
      const rest =
        joining.rest ??
        // Replying to an invite that is still open would use it up.
        (await invites.lookUp(ticket.id).then(
          () => null,
          (error: unknown) => {
            if (!(error instanceof ServerError && error.failure === "used")) throw error;
            return dispatch(sendReply(joining));
          },
        ));
      if (rest) await cloud.openSpace(rest.address);
      if (rest) return [leaveTask(joinersPairing(joining, rest)), confirmTask(joining)];
    } catch (error) {
      if (!endsTheJoin(error)) throw error;
    }
    return reply.address ? [{ kind: "close", account, address: reply.address }] : [];
  };
}

function sendReply({ ticket, reply }: Joining): Thunk<Promise<Rest>> {
  return async (_, __, { cipher, invites }) => {
    const sealed = await invites.accept(ticket, await sealPart(cipher, ticket, "reply", reply));
    return openPart(cipher, ticket, "rest", sealed.rest);
  };
}

function adoptCounter(round: Round, joining: Joining, rest: Rest): Thunk {
  return async (dispatch) => {
    const pairing = joinersPairing(joining, rest);
    const [copy, thread] = [
      identityOf({ ...pairing, counterId: rest.counterId }),
      threadOf(pairing),
    ];
    const replica = dispatch(replicaOf(copy.storageId, { incoming: thread, outgoing: thread }));

    await round.cloud.openSpace(rest.address);
    const space = await dispatch(
      SharedSpace.open(round, pairing, { replica, thread, trustsInviteKey: true }),
    );
    await space.pullPartner();
    // If this person's last phone had got further, the inviter counts on what it uploaded.
    await space.pullOwn();
    if (space.state.now.peer?.unmerged.length !== 0 || !(await dispatch(summarizeCopy(copy)))) {
      throw space.partnersHeader?.left ? new CloudError("gone") : new SharingError("not_published");
    }

    await dispatch(
      bringBelongings(copy, { nickname: joining.reply.nickname, belongings: joining.belongings }),
    );
    // They stay on this phone until both people have confirmed each other.
    await dispatch(
      gatherThread({ ...thread, since: ZERO_STAMP, until: pairing.since }, replica.storage),
    );
    await dispatch(switchTo(copy));
  };
}
