import { DamagedData, objectFormat, unlessDamaged, unwrap, wrap } from "@/domain/envelope";
import { EMPTY_KEYRING, KEYRING, type PendingTask } from "@/domain/sharing/pairingState";
import { type CopyIds, hasCopyIds } from "@/domain/sync/catalog";

import { anyObject, copyIdOf, notesOnPage, PAGE } from "./format1";
import { migrateKeyring, OLD_KEYRING } from "./keyring";
import { countMediaNotes } from "../notes/freeMedia";
import { writeArchivedNotes } from "../notes/storage/archive";
import { markUndelivered } from "../notes/storage/outbox";
import { KEYRING_ITEM } from "../sharing/keyring";
import { type CounterStorage, saving, storageOf } from "../storage/CounterStorage";
import { EMPTY_ROOT, type Identity, type Root, ROOT_KEYS, writeRoot } from "../storage/root";
import { storedRecords } from "../storage/storedRecords";
import type { Extra, Thunk } from "../types";

type OldIdentity = CopyIds & { shelfId: string };
type OldRoot = Record<"identity" | "setAside", OldIdentity | null>;

const OLD_ROOT = objectFormat<OldRoot>(1, ({ identity, setAside }) =>
  [identity, setAside].every((each) => each === null || hasCopyIds(each)),
);

/** Records, files and the draft keep their format, and stay where they are. */
const REPLACED_KEYS = /^(erase\/|shelves\/[^/]+\/(sync\/|notes\/(?!draft$)))/;

/** There until the values that were migrated have been removed. */
const CLEAN_UP_KEY = "format-1-remains";

const isFormat1 = (text: string | null): text is string =>
  text?.startsWith('{"format":1,') === true;

/** Writes the new values beside the old, switches with the root, and only then removes the old. Safe to repeat. */
export function migratePhone(): Thunk {
  return async (dispatch, _, extra) => {
    const { keyValues } = extra;
    const [remains, ...roots] = await keyValues.read([CLEAN_UP_KEY, ...ROOT_KEYS]);
    const old = await readOldRoot(extra, roots);
    if (old) {
      const root = await dispatch(migrateCounters(old));
      await saving(keyValues.write([[CLEAN_UP_KEY, wrap({}, anyObject())]]));
      await writeRoot(keyValues, root);
    }
    if (!old && !remains) return;
    await keyValues.remove([
      ...(await keyValues.keys()).filter((key) => REPLACED_KEYS.test(key)),
      CLEAN_UP_KEY,
    ]);
  };
}

async function readOldRoot({ log }: Extra, texts: (string | null)[]): Promise<OldRoot | null> {
  const report = (error: DamagedData): void => log.error("A root is damaged", error);
  for (const text of texts.filter(isFormat1)) {
    const root = await unlessDamaged(() => unwrap(text, OLD_ROOT), report);
    if (root) return root;
  }
  return null;
}

function migrateCounters({ identity, setAside }: OldRoot): Thunk<Promise<Root>> {
  return async (dispatch, _, extra) => {
    const identityOf = ({ shelfId, ...ids }: OldIdentity): Identity => ({
      ...ids,
      copyId: copyIdOf(ids),
      storageId: shelfId,
    });
    const [current, earlier] = [identity && identityOf(identity), setAside && identityOf(setAside)];
    for (const copy of [current, earlier])
      if (copy) await dispatch(migrateNotes(storageOf(extra, copy.storageId)));

    const storage = current && storageOf(extra, current.storageId);
    const tally = await storage?.read("notes/tally", anyObject<Record<string, string[]>>());
    await dispatch(countMediaNotes(tally?.[current?.memberId ?? ""] ?? []));

    const synced = await storage?.read("sync/private", anyObject<{ placeId: string }>());
    const account = synced?.placeId.replace(/\/[^/]*$/, "") ?? null;
    const wasReplaced = account !== null && (await storage?.keys("sync/lost-seat"))?.length === 1;
    // A key `erase/COPY/COUNTER/TIME` stood for a copy that was still to be cleared from the cloud.
    const [, erasedCopyId, , erasedAt] =
      (await extra.keyValues.keys()).find((key) => key.startsWith("erase/"))?.split("/") ?? [];
    const erases: PendingTask[] = erasedCopyId
      ? [
          {
            kind: "erase",
            account: null,
            copyIds: [],
            isAllowed: false,
            queuedAt: Number(erasedAt),
          },
        ]
      : [];
    await migrateKeychain(extra, identity, erases);

    const copyId = erasedCopyId ?? identity?.copyId;
    return {
      ...EMPTY_ROOT,
      identity: current,
      // Two who had shared twice held two copies with the same ids.
      earlier: earlier
        ? [
            {
              ...earlier,
              copyId: earlier.copyId === current?.copyId ? earlier.storageId : earlier.copyId,
            },
          ]
        : [],
      account,
      devices: wasReplaced ? { [account]: { role: "replaced" } } : {},
      format1: copyId && !wasReplaced ? { copyId, account } : null,
    };
  };
}

function migrateNotes(storage: CounterStorage): Thunk {
  return async (dispatch) => {
    for (const key of (await storage.keys("notes/pages/")).sort()) {
      const page = await storage.read(key, PAGE);
      const notes = page ? notesOnPage(page) : [];
      const undelivered = notes.filter(({ progress }) => progress !== "delivered");
      // Before the notes, since a second try would find them there and take them for delivered.
      await dispatch(
        markUndelivered(
          storage,
          undelivered.map((note) => ({ note, partner: note.recipient })),
        ),
      );
      await dispatch(writeArchivedNotes(storage, notes));
    }
  };
}

async function migrateKeychain(
  extra: Extra,
  owner: OldIdentity | null,
  erases: PendingTask[],
): Promise<void> {
  const { secrets, log } = extra;
  const text = await secrets.read(KEYRING_ITEM);
  if (text === null ? erases.length === 0 : !isFormat1(text)) return;

  const old = await unlessDamaged(
    () => (text === null ? null : unwrap(text, OLD_KEYRING)),
    (error) => log.error("The sharing keys are damaged", error),
  );
  const ledger = owner ? (await storedRecords(storageOf(extra, owner.shelfId))).ledger : {};
  const { pairing, tasks } = old ? migrateKeyring(old, owner, ledger) : EMPTY_KEYRING;
  await saving(
    secrets.write(KEYRING_ITEM, wrap({ pairing, tasks: [...tasks, ...erases] }, KEYRING)),
  );
}
