import { useCallback, useRef, useState } from "react";

import type { Message } from "@/locales";
import { type Notice, noticeDismissed } from "@/store/notices/slice";
import { reportFailure } from "@/store/notices/thunks";
import type { Thunk } from "@/store/types";

import { useAppDispatch } from "./useStore";

export interface Command {
  busy: boolean;
  /** Starts a thunk. If it fails, `failure` shows as a toast; if not, `onDone` gets its result. */
  run: <Result>(
    thunk: Thunk<Promise<Result>>,
    failure: Message,
    onDone?: (result: Result) => void,
  ) => void;
}

export function useCommand(): Command {
  const dispatch = useAppDispatch();
  const [running, setRunning] = useState(0);
  const lastFailure = useRef<Notice>(null);

  const run = useCallback<Command["run"]>(
    (thunk, failure, onDone) => {
      // Trying again takes back the error of the last try.
      if (lastFailure.current) dispatch(noticeDismissed(lastFailure.current));
      lastFailure.current = null;
      setRunning((count) => count + 1);
      dispatch(thunk)
        .then(onDone)
        .catch((error: unknown) => {
          lastFailure.current = dispatch(reportFailure(error, failure));
        })
        .finally(() => setRunning((count) => count - 1));
    },
    [dispatch],
  );

  return { busy: running > 0, run };
}
