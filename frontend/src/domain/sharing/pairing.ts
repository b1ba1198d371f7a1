import type { Day } from "../calendar";
import { joinerIdIn, type Reply, type Rest } from "./inviteParts";
import { agree } from "./keyAgreement";
import type { Invite, Joining, Pairing } from "./keyring";

export function invitersPairing(invite: Invite, reply: Reply, startDate: Day): Pairing {
  const { account, counterId, memberId, channel, secretKey } = invite;
  const { pairKey, safetyNumber } = agree(secretKey, reply.publicKey, channel.sharedId);
  const address = reply.address ?? channel.ownAddress;
  return {
    stage: "paired",
    account,
    counterId,
    memberId,
    channel: { ...channel, partner: { id: joinerIdIn(reply, memberId), address, pairKey } },
    safetyNumber,
    partnerNickname: reply.nickname,
    knownStartDate: startDate,
  };
}

export function joinersPairing(joining: Joining, rest: Rest): Pairing {
  const { account, secretKey, preview, reply, belongings } = joining;
  const { address, sharedId, inviteKey, counterId, memberId: inviterId } = rest;
  const { pairKey, safetyNumber } = agree(secretKey, preview.publicKey, sharedId);
  return {
    stage: "paired",
    account,
    counterId,
    memberId: joinerIdIn(reply, inviterId),
    channel: {
      sharedId,
      inviteKey,
      ownAddress: reply.address ?? address,
      partner: { id: inviterId, address, pairKey },
    },
    safetyNumber,
    partnerNickname: preview.nickname,
    knownStartDate: belongings.startDate ?? preview.startDate,
  };
}
