import { hex } from "@scure/base";
import { millisecondsInHour } from "date-fns/constants";

import { Problem } from "@/domain/Problem";
import { type Belongings, blankCounterLike } from "@/domain/sharing/carryOver";
import { CODE_RANDOM_BYTES, codeFrom, stretchCode } from "@/domain/sharing/code";
import { publicKeyOf } from "@/domain/sharing/keyAgreement";
import { type Invite, threadOf } from "@/domain/sharing/pairingState";
import { msg } from "@/locales";
import { ServerError } from "@/services/ServerError";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import {
  requireActiveDevice,
  requirePrivateSpace,
  requireSync,
  requireUnattached,
  translateErrors,
} from "./guards";
import { bringBelongings, newIdentity, summarizeCopy, switchTo } from "../counters/copies";
import { replicaOf } from "../counters/CounterReplica";
import { memoize } from "../memoize";
import { showNotice } from "../notices/thunks";
import { selectIdentity, selectLedger, selectMemberId } from "../records/selectors";
import { editSelf, mergeRecords, nextStamp } from "../records/thunks";
import type { Round } from "../replication/Round";
import { newKey } from "../sealing";
import { applyPairingEvent } from "../sharing/keyring";
import { newTicket, sealPart } from "../sharing/sealedParts";
import { selectFormerPartner } from "../sharing/selectors";
import { storageOf } from "../storage/CounterStorage";
import type { Identity } from "../storage/root";
import { closeInvite } from "../sync/pairing/inviteReply";
import { endSharing } from "../sync/pairing/leave";
import type { PrivateSpace } from "../sync/PrivateSpace";
import { SharedSpace } from "../sync/SharedSpace";
import { openRound, syncNow, withSyncPaused } from "../sync/syncNow";
import type { Extra, Thunk } from "../types";

interface InviteRequest {
  nickname: string;
  /** For someone new, after an earlier partner: all that they get of the old counter. */
  afresh?: Belongings;
}

const nextCode = memoize(async ({ random }: Extra): Promise<Pick<Invite, "code" | "ticket">> => {
  const code = codeFrom(random.bytes(CODE_RANDOM_BYTES));
  return { code, ticket: newTicket(await stretchCode(code), random) };
});

/** Stretching a code takes a phone over a second, so it can begin while the form is still open. */
export function prepareInviteCode(): Thunk {
  return async (_, __, extra) => void (await nextCode(extra));
}

/** Resolves once the invite works with this phone off. If it fails, nothing is left open or has changed. */
export function createInvite(request: InviteRequest): Thunk {
  return translateErrors(async (dispatch, getState) => {
    const knewOfFormerPartner = selectFormerPartner(getState()) !== null;
    await Promise.all([dispatch(prepareInviteCode()), dispatch(requireSync())]);
    await dispatch(withSyncPaused(openInvite(request, knewOfFormerPartner)));
    await dispatch(syncNow());
  });
}

/** An invite that was accepted first stays accepted. */
export function cancelInvite(): Thunk {
  return withSyncPaused(async (dispatch) => {
    dispatch(requireActiveDevice());
    try {
      await dispatch(closeInvite());
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      await dispatch(endSharing("self"));
      dispatch(
        showNotice(
          "info",
          msg("Your invite stops working as soon as this phone reaches our server."),
        ),
      );
    }
  });
}

function openInvite({ nickname, afresh }: InviteRequest, knewOfFormerPartner: boolean): Thunk {
  return async (dispatch, getState, extra) => {
    const { clock, random } = extra;
    const round = await dispatch(openRound());
    const privateSpace = await dispatch(requirePrivateSpace(round));
    await dispatch(closeInvite());
    dispatch(requireUnattached());
    if (!knewOfFormerPartner && selectFormerPartner(getState())) {
      throw new Problem(
        msg(
          "What your former partner added has just arrived. Say who this invite is for, then try again.",
        ),
      );
    }

    const copy = afresh
      ? await dispatch(fillFreshCopy(nickname, afresh))
      : selectIdentity(getState());
    if (!copy) throw new Error("There is no counter to share");
    if (!afresh) await dispatch(editSelf({ nickname, timeZone: null }));

    const channel = {
      sharedId: hex.encode(random.bytes(16)),
      inviteKey: newKey(random),
      partner: null,
    };
    const draft: Invite = {
      stage: "inviting",
      account: round.account,
      copyId: copy.copyId,
      memberId: copy.memberId,
      since: dispatch(nextStamp()),
      secretKey: newKey(random),
      expiresAt: null,
      ...(await takeCode(extra)),
      channel: { ...channel, ownAddress: await round.cloud.createSpace() },
    };
    try {
      await dispatch(applyPairingEvent({ type: "invite_drafted", invite: draft }));
      await dispatch(publishCounter(round, draft, copy));
      await dispatch(listInvite(draft, copy, nickname, privateSpace));
      if (afresh) await dispatch(switchTo(copy));
    } catch (error) {
      await dispatch(endSharing("self"));
      throw error;
    }
    // By this phone's clock, so that the time left is right even where the clock is wrong.
    const expiresAt = clock.now() + INVITE_OPEN_HOURS * millisecondsInHour;
    await dispatch(applyPairingEvent({ type: "invite_listed", expiresAt }));
  };
}

/** It is put in use only once its invite is open. */
function fillFreshCopy(nickname: string, belongings: Belongings): Thunk<Promise<Identity>> {
  return async (dispatch, getState, extra) => {
    const copy = newIdentity(extra.random, selectMemberId(getState()));
    const blank = blankCounterLike(
      selectLedger(getState()),
      extra.clock.now(),
      dispatch(nextStamp()),
    );
    await dispatch(mergeRecords(storageOf(extra, copy.storageId), () => blank));
    await dispatch(bringBelongings(copy, { nickname, belongings }));
    return copy;
  };
}

function publishCounter(round: Round, invite: Invite, { storageId }: Identity): Thunk {
  return async (dispatch) => {
    const thread = threadOf(invite);
    const replica = dispatch(replicaOf(storageId, { incoming: thread, outgoing: thread }));
    const space = await dispatch(SharedSpace.open(round, invite, { replica, thread }));
    await space.transferImages(replica);
    await space.publish(replica);
  };
}

/** The private space gets the invite first, so that whoever accepts it is known to this person's next phone. */
function listInvite(
  invite: Invite,
  copy: Identity,
  nickname: string,
  privateSpace: PrivateSpace,
): Thunk {
  return async (dispatch, _, extra) => {
    const { cipher, device, invites } = extra;
    const {
      ticket,
      since,
      channel: { ownAddress: address, sharedId, inviteKey },
    } = invite;
    const startDate = (await dispatch(summarizeCopy(copy)))?.startDate ?? "";
    const preview = {
      nickname,
      startDate,
      platform: device.platform,
      publicKey: publicKeyOf(invite.secretKey),
    };
    const rest = {
      address,
      sharedId,
      inviteKey,
      since,
      counterId: copy.counterId,
      memberId: copy.memberId,
    };

    await privateSpace.publishAsActive();
    try {
      await invites.create(ticket, {
        preview: await sealPart(cipher, ticket, "preview", preview),
        rest: await sealPart(cipher, ticket, "rest", rest),
      });
    } catch (error) {
      if (!(error instanceof ServerError && error.failure === "taken")) throw error;
      const redraft = { ...invite, ...(await takeCode(extra)) };
      await dispatch(applyPairingEvent({ type: "invite_drafted", invite: redraft }));
      await dispatch(listInvite(redraft, copy, nickname, privateSpace));
    }
  };
}

function takeCode(extra: Extra): ReturnType<typeof nextCode> {
  const code = nextCode(extra);
  nextCode.forget(extra);
  return code;
}
