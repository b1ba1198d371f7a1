import { replicaOf } from "../counters/CounterReplica";
import type { ChunkReceiver } from "../replication/pull";
import type { Identity } from "../storage/root";
import type { Thunk } from "../types";

/** The chunks of all these copies together. Each name begins with its copy's id, so that two never merge. */
export function privateReplica(copies: readonly Identity[]): Thunk<ChunkReceiver> {
  return (dispatch) => {
    const replicas = new Map(
      copies.map(({ copyId, storageId }) => [copyId, dispatch(replicaOf(storageId))]),
    );
    return {
      async chunks() {
        const each = [...replicas].map(async ([copyId, replica]) =>
          (await replica.chunks()).map((chunk) => ({ ...chunk, name: `${copyId}/${chunk.name}` })),
        );
        return (await Promise.all(each)).flat();
      },
      async merge(fullName, bytes) {
        const [copyId = "", name = ""] = fullName.split("/");
        await replicas.get(copyId)?.merge(name, bytes, true);
      },
      isDamaged: async () =>
        (await Promise.all([...replicas.values()].map((each) => each.isDamaged()))).includes(true),
    };
  };
}
