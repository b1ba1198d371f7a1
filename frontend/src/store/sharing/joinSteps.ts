import { DamagedData } from "@/domain/envelope";
import { ONLY } from "@/domain/records/model";
import { exists } from "@/domain/records/read";
import type { Rest } from "@/domain/sharing/inviteParts";
import { type Joining, type Pairing, serverTask, tasksToGiveUp } from "@/domain/sharing/keyring";
import { Obstacle } from "@/domain/sharing/Obstacle";
import { joinersPairing } from "@/domain/sharing/pairing";
import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import { noticeRaised } from "../notices/slice";
import { selectShelfId } from "../records/selectors";
import { readSharedRecords } from "../sync/sharedSpace";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { keepApartFrom } from "./keepApart";
import { changeKeyring, type KeyringChange } from "./keys";
import { moveIn } from "./moveIn";
import { openPart, sealPart } from "./sealedParts";
import { selectJoining } from "./selectors";

/** Takes a join from wherever it stands to its end. Every step is safe to repeat. */
export function continueJoining(): Thunk {
  return async (dispatch, getState, { clock, cloud }) => {
    const joining = selectJoining(getState());
    if (!joining) return;
    if ((await dispatch(cloudAccount())) !== joining.account) {
      throw new Obstacle("other_account", cloud.name);
    }

    try {
      const rest = joining.rest ?? (await dispatch(winInvite(joining)));
      const pairing = joinersPairing(joining, rest);
      const movedIn = joining.shelfId !== null && joining.shelfId === selectShelfId(getState());
      if (!movedIn) await dispatch(adoptCounter(joining, rest, pairing));
      const bond = { ...pairing, joinedAt: clock.now() };
      await dispatch(advance(() => ({ joining: null, parting: null, bond })));
    } catch (error) {
      if (endsTheJoin(error)) {
        await dispatch(advance((latest) => ({ joining: null, queue: tasksToGiveUp(latest) })));
      }
      throw error;
    }
    const text = `You and ${joining.preview.nickname} now share one counter.`;
    dispatch(noticeRaised({ tone: "success", text }));
  };
}

/** Whether a failure is one that no later try can get past. */
export function endsTheJoin(error: unknown): boolean {
  if (error instanceof ServerError) return ["used", "expired", "unknown"].includes(error.failure);
  return error instanceof DamagedData || (error instanceof CloudError && error.failure === "gone");
}

export function sendReply({ ticket, reply }: Joining): Thunk<Promise<Rest>> {
  return async (_, __, { cipher, invites }) => {
    const sealed = await invites.accept(ticket, await sealPart(cipher, ticket, "reply", reply));
    return openPart(cipher, ticket, "rest", sealed.rest);
  };
}

function winInvite(joining: Joining): Thunk<Promise<Rest>> {
  return async (dispatch) => {
    const rest = await dispatch(sendReply(joining));
    const queue = [serverTask("confirm", joining.ticket)];
    await dispatch(advance((latest) => ({ joining: { ...latest, rest }, queue })));
    return rest;
  };
}

function adoptCounter({ reply, belongings }: Joining, rest: Rest, pairing: Pairing): Thunk {
  return async (dispatch, _, { cloud }) => {
    await cloud.openSpace(rest.address);
    const ledger = await dispatch(readSharedRecords(pairing.channel));
    if (!exists(ledger.counter?.[ONLY])) throw new Obstacle("not_published");
    await dispatch(keepApartFrom(pairing.counterId));
    await dispatch(
      moveIn({
        counterId: pairing.counterId,
        into: { ledger, memberId: pairing.memberId },
        nickname: reply.nickname,
        belongings,
        onFilled: (shelfId) => dispatch(advance((latest) => ({ joining: { ...latest, shelfId } }))),
      }),
    );
  };
}

function advance(change: (joining: Joining) => KeyringChange): Thunk {
  return changeKeyring(({ joining }) => {
    if (!joining) throw new Error("The join was given up");
    return change(joining);
  });
}
