import type { Bytes } from "@/domain/bytes";
import { DamagedData } from "@/domain/envelope";
import type { Ledger } from "@/domain/records/ledger";
import type { MemberId } from "@/domain/records/model";
import type { Channel } from "@/domain/sharing/channel";
import { isSharedBetween } from "@/domain/sync/bundles";
import type { Cipher } from "@/services/Cipher";
import { CloudError } from "@/services/CloudStore";

import { exchangeNotes } from "../notes/syncSteps";
import { selectMemberId } from "../records/selectors";
import { type Seal, seal, unseal } from "../sealing";
import { selectChannel } from "../sharing/selectors";
import { handleSpaceGone, noticeDeparture } from "../sharing/syncSteps";
import type { Thunk } from "../types";
import { exchangeCounter } from "./counter";
import { eachDespiteFailure, eachDespiteFullCloud } from "./eachDespiteFailure";
import type { OpenFolder, Place, Wrapping } from "./OpenFolder";
import { guardCounter, Overtaken } from "./Overtaken";
import { readRecords, type Scope } from "./records";
import { lookInto, type Round, visitSpace } from "./visit";

export function syncSharedSpace(round: Round): Thunk {
  return async (dispatch, getState, { cipher, relay }) => {
    const channel = selectChannel(getState());
    if (!channel) return;
    const place = placeOf(channel, selectMemberId(getState()), cipher);
    const assertCurrent = (): void => {
      round.assertCurrent();
      if (selectChannel(getState())?.sharedId !== channel.sharedId) throw new Overtaken();
    };

    async function exchange(folder: OpenFolder): Promise<void> {
      const trade = (): Promise<void> =>
        eachDespiteFailure(
          () => dispatch(exchangeNotes(folder)),
          () => dispatch(exchangeCounter(folder, scopeOf(place))),
        );
      try {
        await eachDespiteFullCloud([trade, () => dispatch(noticeDeparture(folder))]);
      } finally {
        if (folder.wroteSomething) relay.send({ type: "changed" });
      }
    }

    try {
      await dispatch(visitSpace("shared", place, { ...round, assertCurrent }, exchange));
    } catch (error) {
      if (!(error instanceof CloudError && error.failure === "gone")) throw error;
      await dispatch(handleSpaceGone());
    }
  };
}

/** What the inviter has published, for a joiner who is about to adopt it. */
export function readSharedRecords(channel: Channel): Thunk<Promise<Ledger>> {
  return async (dispatch, _, { cipher }) => {
    const place = placeOf(channel, "joiner", cipher, { trustInviteKey: true });
    return readRecords(await dispatch(lookInto(place)), scopeOf(place));
  };
}

/** A space that this phone is leaving, or is not yet in. */
export function openSharedFolder(channel: Channel, memberId: MemberId): Thunk<Promise<OpenFolder>> {
  return (dispatch, getState, { cipher }) =>
    dispatch(lookInto(placeOf(channel, memberId, cipher), guardCounter(getState)));
}

function scopeOf({ own, partner }: Place): Scope {
  const members = partner ? [own.author, partner.author] : [own.author];
  return (entry) => isSharedBetween(members, entry);
}

function placeOf(
  channel: Channel,
  memberId: MemberId,
  cipher: Cipher,
  { trustInviteKey = false } = {},
): Place {
  const { sharedId, ownAddress, inviteKey, partner } = channel;
  const channelKey = partner?.pairKey ?? inviteKey;
  const open = (sealed: Bytes, under: Seal): Promise<Bytes> =>
    unseal(cipher, under, sealed).catch((cause: unknown) => {
      throw new DamagedData("A shared item won't open", { cause });
    });

  const wrapping: Wrapping = {
    edition: partner ? "paired" : "invited",
    close: (bytes, name, key = channelKey) => seal(cipher, { key, name, author: memberId }, bytes),
    open: (sealed, name, author, key = channelKey) =>
      open(sealed, { key, name, author }).catch(async () => {
        // The invite key is only as strong as the code, so a pair passes over what it sealed.
        const early = await open(sealed, { key: inviteKey, name, author });
        return trustInviteKey ? early : null;
      }),
  };

  return {
    id: sharedId,
    own: { space: { address: ownAddress }, author: memberId },
    partner: partner && { space: { address: partner.address }, author: partner.id },
    wrapping,
  };
}
