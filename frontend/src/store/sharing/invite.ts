import { hex } from "@scure/base";
import { millisecondsInHour } from "date-fns/constants";

import { type Belongings, blankCounterLike } from "@/domain/sharing/carryOver";
import { CODE_RANDOM_BYTES, codeFrom, stretchCode } from "@/domain/sharing/code";
import { publicKeyOf } from "@/domain/sharing/keyAgreement";
import type { Invite } from "@/domain/sharing/keyring";
import type { Randomness } from "@/services/Randomness";
import { ServerError } from "@/services/ServerError";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import { noticeRaised } from "../notices/slice";
import { selectCounter, selectIdentity, selectLedger, selectMemberId } from "../records/selectors";
import { editSelf, nextStamp } from "../records/thunks";
import { newKey } from "../sealing";
import { SYNC_LANE } from "../sync/syncNow";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { closeInvite, dropInvite } from "./inviteReply";
import { changeKeyring } from "./keys";
import { moveIn } from "./moveIn";
import { explained, requireSeat, requireSync, requireUnattached } from "./obstacles";
import { newTicket, sealPart } from "./sealedParts";
import { selectInvite } from "./selectors";

interface InviteRequest {
  nickname: string;
  /** For someone new, after an earlier partner: all that they get of the old counter. */
  afresh?: Belongings;
}

/** Resolves once the invite works with this phone off. If it fails, nothing is left open. */
export function createInvite({ nickname, afresh }: InviteRequest): Thunk {
  return explained(async (dispatch, getState, { inTurn }) => {
    await dispatch(requireSync());
    try {
      await inTurn(SYNC_LANE, async () => {
        await dispatch(closeInvite());
        dispatch(requireUnattached());
        await dispatch(
          afresh ? startAfresh(nickname, afresh) : editSelf({ nickname, timeZone: null }),
        );
        await dispatch(openInvite(nickname));
      });
      await dispatch(requireSync());
    } catch (error) {
      if (selectInvite(getState())) await dispatch(dropInvite());
      throw error;
    }
  });
}

/** An invite that was accepted first stays accepted. */
export function cancelInvite(): Thunk {
  return (dispatch, _, { inTurn }) =>
    inTurn(SYNC_LANE, async () => {
      dispatch(requireSeat());
      try {
        await dispatch(closeInvite());
      } catch (error) {
        if (!(error instanceof ServerError)) throw error;
        await dispatch(dropInvite());
        const text = "Your invite stops working as soon as this phone has a connection.";
        dispatch(noticeRaised({ tone: "info", text }));
      }
    });
}

function startAfresh(nickname: string, belongings: Belongings): Thunk {
  return (dispatch, getState, { clock, random }) => {
    const ledger = blankCounterLike(selectLedger(getState()), clock.now(), dispatch(nextStamp()));
    const into = { ledger, memberId: selectMemberId(getState()) };
    return dispatch(moveIn({ counterId: random.uuid(), into, nickname, belongings }));
  };
}

function openInvite(nickname: string): Thunk {
  return async (dispatch, getState, { cipher, clock, cloud, device, invites, random }) => {
    const identity = selectIdentity(getState());
    const counter = selectCounter(getState());
    if (!identity || !counter) throw new Error("There is no counter to share");
    const { counterId, memberId } = identity;

    const secretKey = newKey(random);
    const inviteKey = newKey(random);
    const sharedId = hex.encode(random.bytes(16));
    const publicKey = publicKeyOf(secretKey);
    const preview = {
      nickname,
      startDate: counter.startDate,
      platform: device.platform,
      publicKey,
    };

    async function list(draft: Invite): Promise<void> {
      const { ticket, channel } = draft;
      const rest = { address: channel.ownAddress, sharedId, inviteKey, counterId, memberId };
      await dispatch(changeKeyring(() => ({ bond: draft })));
      try {
        await invites.create(ticket, {
          preview: await sealPart(cipher, ticket, "preview", preview),
          rest: await sealPart(cipher, ticket, "rest", rest),
        });
      } catch (error) {
        if (!(error instanceof ServerError && error.failure === "taken")) throw error;
        return list({ ...draft, ...(await newCode(random)) });
      }
      // By this phone's clock, so that the time left is right even where the clock is wrong.
      const expiresAt = clock.now() + INVITE_OPEN_HOURS * millisecondsInHour;
      await dispatch(changeKeyring(() => ({ bond: { ...draft, expiresAt }, parting: null })));
    }

    await list({
      stage: "inviting",
      counterId,
      memberId,
      secretKey,
      expiresAt: null,
      ...(await newCode(random)),
      account: await dispatch(cloudAccount()),
      channel: { sharedId, inviteKey, ownAddress: await cloud.createSpace(), partner: null },
    });
  };
}

async function newCode(random: Randomness): Promise<Pick<Invite, "code" | "ticket">> {
  const code = codeFrom(random.bytes(CODE_RANDOM_BYTES));
  return { code, ticket: newTicket(await stretchCode(code), random) };
}
