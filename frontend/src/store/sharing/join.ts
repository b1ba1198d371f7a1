import type { Belongings } from "@/domain/sharing/carryOver";
import { stretchCode, type StretchedCode } from "@/domain/sharing/code";
import type { Preview } from "@/domain/sharing/inviteParts";
import { publicKeyOf } from "@/domain/sharing/keyAgreement";
import { type Joining, tasksToGiveUp } from "@/domain/sharing/keyring";
import { Obstacle } from "@/domain/sharing/Obstacle";

import { selectMemberId } from "../records/selectors";
import { newKey } from "../sealing";
import { SYNC_LANE } from "../sync/syncNow";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { closeInvite } from "./inviteReply";
import { continueJoining } from "./joinSteps";
import { changeKeyring } from "./keys";
import { explained, requireSeat, requireSync, requireUnattached } from "./obstacles";
import { newTicket, openPart } from "./sealedParts";
import { selectInvite } from "./selectors";

export interface FoundInvite {
  code: StretchedCode;
  preview: Preview;
}

interface JoinRequest {
  nickname: string;
  belongings?: Belongings;
}

const NOTHING: Belongings = { startDate: null, photos: false, dates: false };

/** Shows who an invite is from. It changes nothing, here or on the server. */
export function lookUpInvite(typedCode: string): Thunk<Promise<FoundInvite>> {
  return explained(async (dispatch, getState, { cipher, device, invites }) => {
    if (selectInvite(getState())?.code === typedCode) throw new Obstacle("own_invite");
    const [code] = await Promise.all([stretchCode(typedCode), dispatch(requireSync())]);
    dispatch(requireUnattached());

    const sealed = await invites.lookUp(code.id);
    const preview = await openPart(cipher, code, "preview", sealed.preview);
    if (preview.platform !== device.platform) throw new Obstacle("other_platform");
    return { code, preview };
  });
}

/** Resolves once the inviter's counter is this phone's. Cut short, it goes on with each sync. */
export function acceptInvite(
  { code, preview }: FoundInvite,
  { nickname, belongings = NOTHING }: JoinRequest,
): Thunk {
  return explained((dispatch, getState, { cloud, inTurn, random }) =>
    inTurn(SYNC_LANE, async () => {
      dispatch(requireSeat());
      // Often both partners make an invite before one of them joins.
      await dispatch(closeInvite());
      dispatch(requireUnattached());

      const secretKey = newKey(random);
      const joining: Joining = {
        account: await dispatch(cloudAccount()),
        ticket: newTicket(code, random),
        secretKey,
        preview,
        reply: {
          nickname,
          publicKey: publicKeyOf(secretKey),
          memberId: selectMemberId(getState()) || random.uuid(),
          spareMemberId: random.uuid(),
          address: await cloud.reserveAddress(),
        },
        belongings,
        rest: null,
        shelfId: null,
      };
      await dispatch(changeKeyring(() => ({ joining })));
      await dispatch(continueJoining());
    }),
  );
}

export function resumeJoining(): Thunk {
  return explained((dispatch, _, { inTurn }) =>
    inTurn(SYNC_LANE, async () => {
      dispatch(requireSeat());
      await dispatch(continueJoining());
    }),
  );
}

export function stopJoining(): Thunk {
  const giveUp = changeKeyring(({ joining }) => ({ joining: null, queue: tasksToGiveUp(joining) }));
  return (dispatch, _, { inTurn }) => inTurn(SYNC_LANE, () => dispatch(giveUp));
}
