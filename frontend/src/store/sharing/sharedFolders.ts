import type { Bytes } from "@/domain/bytes";
import { DamagedData } from "@/domain/envelope";
import type { MemberId } from "@/domain/records/model";
import type { Channel, Membership } from "@/domain/sharing/pairingState";
import { digest } from "@/domain/sync/digest";
import type { Cipher } from "@/services/Cipher";
import type { CloudStore } from "@/services/CloudStore";

import { memoize } from "../memoize";
import { CloudFolder, type Codec } from "../replication/CloudFolder";
import { seal, type Seal, unseal } from "../sealing";

export interface SharedFolders {
  own: CloudFolder;
  /** Null while the invite is open. */
  partner: CloudFolder | null;
}

interface Options {
  /** For a joiner, who reads what the inviter published before the two had a pair key. */
  trustsInviteKey?: boolean;
  /** Stands between a member's id and the rest of an item's name. */
  separator?: string;
}

/** Each member's items in a shared space. All are sealed, and bound to their name and author. */
export function sharedFolders(
  cloud: CloudStore,
  cipher: Cipher,
  { channel, memberId }: Membership,
  { trustsInviteKey = false, separator = "_" }: Options = {},
): SharedFolders {
  const { inviteKey, partner } = channel;
  const open = (sealed: Bytes, under: Seal): Promise<Bytes> =>
    unseal(cipher, under, sealed).catch((cause: unknown) => {
      throw new DamagedData("A shared item won't open", { cause });
    });

  function folderOf(author: MemberId, address: string): CloudFolder {
    const codec: Codec = {
      encode: (bytes, name, key = keyOf(channel)) => seal(cipher, { key, name, author }, bytes),
      decode: (sealed, name, key = keyOf(channel)) =>
        open(sealed, { key, name, author }).catch(async () => {
          // The invite key is only as strong as the code, so a pair passes over what it sealed.
          const early = await open(sealed, { key: inviteKey, name, author });
          return trustsInviteKey ? early : null;
        }),
    };
    return new CloudFolder(cloud, { address }, author + separator, codec);
  }

  return {
    own: folderOf(memberId, channel.ownAddress),
    partner: partner && folderOf(partner.id, partner.address),
  };
}

/** Where the phone keeps its sync with a shared space. A new key starts it afresh, so all is sealed anew. */
export const sharedStorageId = memoize((channel: Channel) => `shared-${digest(keyOf(channel))}`);

function keyOf({ inviteKey, partner }: Channel): string {
  return partner?.pairKey ?? inviteKey;
}
