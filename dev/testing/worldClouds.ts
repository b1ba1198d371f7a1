import { createICloud } from "@/adapters/ios/iCloud";
import type { CloudStore } from "@/services/CloudStore";
import type { Randomness } from "@/services/Randomness";

import type { FakeCloudKit } from "../cloud/FakeCloudKit";
import { iCloudParts } from "../cloud/iCloudParts";
import type { MemoryCloud } from "../cloud/MemoryCloud";
import type { TestDrive } from "../drive/startDrive";

/** The cloud that a world's phones use, and what a test can do to it. */
export interface WorldCloud {
  storeFor(account: string, random: Randomness): CloudStore;
  fullAccounts: Set<string>;
  /** As when the user deletes the app's data in their cloud's own settings. */
  emptyPrivateSpace(account: string): void;
}

export function directCloud(cloud: MemoryCloud): WorldCloud {
  return {
    storeFor: (account) => cloud.storeFor(account),
    fullAccounts: cloud.fullAccounts,
    emptyPrivateSpace: (account) => void cloud.folders.delete(`private/${account}`),
  };
}

/** The real iCloud adapter, over its stand-in. */
export function throughICloud(apple: FakeCloudKit): WorldCloud {
  return {
    ...directCloud(apple.cloud),
    storeFor: (account, random) =>
      createICloud(
        apple.moduleFor(() => account),
        iCloudParts(random),
      ),
  };
}

/** The real Drive adapter, over its stand-in. */
export function throughDrive({ drive, phone }: Pick<TestDrive, "drive" | "phone">): WorldCloud {
  return {
    storeFor: (account) => phone(account),
    fullAccounts: drive.fullAccounts,
    emptyPrivateSpace(account) {
      for (const { id, owner, space } of drive.files.values()) {
        if (owner === account && space === "appDataFolder") drive.files.delete(id);
      }
    },
  };
}
