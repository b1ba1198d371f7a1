import type { Belongings } from "@/domain/sharing/carryOver";
import { stretchCode, type StretchedCode } from "@/domain/sharing/code";
import type { Preview } from "@/domain/sharing/inviteParts";
import { publicKeyOf } from "@/domain/sharing/keyAgreement";
import type { Joining } from "@/domain/sharing/pairingState";
import { SharingError } from "@/domain/sharing/SharingError";

import { requirePrivateSpace, requireSync, requireUnattached, translateErrors } from "./guards";
import { newCopyId } from "../counters/copies";
import { selectMemberId } from "../records/selectors";
import { nextStamp } from "../records/thunks";
import { newKey } from "../sealing";
import { applyPairingEvent } from "../sharing/keyring";
import { newTicket, openPart } from "../sharing/sealedParts";
import { selectInvite, selectJoining } from "../sharing/selectors";
import { closeInvite } from "../sync/pairing/inviteReply";
import { continueJoining } from "../sync/pairing/join";
import { endSharing } from "../sync/pairing/leave";
import { openRound, withSyncPaused } from "../sync/syncNow";
import type { Thunk } from "../types";

export interface FoundInvite {
  code: StretchedCode;
  preview: Preview;
}

interface JoinRequest {
  nickname: string;
  belongings?: Belongings;
}

const NOTHING: Belongings = { startDate: null, photos: [], dates: [] };

/** Shows who an invite is from. It changes nothing, here or on the server. */
export function lookUpInvite(typedCode: string): Thunk<Promise<FoundInvite>> {
  return translateErrors(async (dispatch, getState, { cipher, device, invites }) => {
    if (selectInvite(getState())?.code === typedCode) throw new SharingError("own_invite");
    const [code] = await Promise.all([stretchCode(typedCode), dispatch(requireSync())]);
    dispatch(requireUnattached());

    const sealed = await invites.lookUp(code.id);
    const preview = await openPart(cipher, code, "preview", sealed.preview);
    if (preview.platform !== device.platform) throw new SharingError("other_platform");
    return { code, preview };
  });
}

/** Resolves once the inviter's counter is this phone's. Cut short, it goes on with each sync. */
export function acceptInvite(
  { code, preview }: FoundInvite,
  { nickname, belongings = NOTHING }: JoinRequest,
): Thunk {
  const accept: Thunk = async (dispatch, getState, { random }) => {
    const round = await dispatch(openRound());
    const privateSpace = await dispatch(requirePrivateSpace(round));
    // Often both partners make an invite before one of them joins.
    await dispatch(closeInvite());
    dispatch(requireUnattached());

    const secretKey = newKey(random);
    const joining: Joining = {
      stage: "joining",
      copyId: newCopyId(random),
      account: round.account,
      ticket: newTicket(code, random),
      secretKey,
      preview,
      reply: {
        nickname,
        publicKey: publicKeyOf(secretKey),
        memberId: selectMemberId(getState()) || random.uuid(),
        spareMemberId: random.uuid(),
        since: dispatch(nextStamp()),
        address: await round.cloud.reserveAddress(),
      },
      belongings,
      rest: null,
    };
    await dispatch(applyPairingEvent({ type: "join_started", joining }));
    await privateSpace.publishAsActive().catch(async (error: unknown) => {
      // Nobody has heard of it yet, so the invite is still good for another try.
      await dispatch(endSharing("self"));
      throw error;
    });
    await dispatch(continueJoining(round, joining));
  };
  return translateErrors(withSyncPaused(accept));
}

export function resumeJoining(): Thunk {
  const resume: Thunk = async (dispatch) => {
    const round = await dispatch(openRound());
    const { pairing } = await (await dispatch(requirePrivateSpace(round))).publishAsActive();
    if (pairing.stage === "joining") await dispatch(continueJoining(round, pairing));
  };
  return translateErrors(withSyncPaused(resume));
}

export function stopJoining(): Thunk {
  return withSyncPaused(async (dispatch, getState) => {
    if (selectJoining(getState())) await dispatch(endSharing("self"));
  });
}
