import type { Thunk } from "./types";

/** For a reaction that nobody is looking at, which must not hold up the tap that caused it. */
export function whenIdle(react: () => Thunk): () => Thunk {
  return () =>
    async (dispatch, _, { lifecycle }) => {
      await lifecycle.whenIdle();
      await dispatch(react());
    };
}
