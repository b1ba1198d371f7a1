import { useRef, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { type Message, msg } from "@/locales";
import { showNotice } from "@/store/notices/thunks";
import type { OnProgress } from "@/store/progress";
import type { Thunk } from "@/store/types";

export interface LongCommand {
  busy: boolean;
  /** From 0 to 1; null until the work has begun, and once it has ended. */
  progress: number | null;
  run: <Result>(
    work: (onProgress: OnProgress) => Thunk<Promise<Result>>,
    failure: Message,
    onDone?: (result: Result) => void,
  ) => void;
  /** Stops the work at its next step, if one is left. */
  stop: () => void;
}

const PAINT_EVERY_MS = 100;

class Stopped extends Error {}

export function useLongCommand(): LongCommand {
  const { busy, run } = useCommand();
  const [progress, setProgress] = useState<number | null>(null);
  const stopped = useRef(false);

  return {
    busy,
    progress: busy ? progress : null,
    stop: () => void (stopped.current = true),
    run(work, failure, onDone) {
      let paintedAt = -Infinity;
      function onProgress(done: number): void {
        if (stopped.current) throw new Stopped();
        if (done < 1 && performance.now() - paintedAt < PAINT_EVERY_MS) return;
        setProgress(done);
        paintedAt = performance.now();
      }
      stopped.current = false;
      setProgress(null);
      run(async (dispatch) => {
        try {
          const result = await dispatch(work(onProgress));
          onDone?.(result);
        } catch (error) {
          if (!(error instanceof Stopped)) throw error;
          dispatch(showNotice("info", msg("Stopped. Nothing has been changed.")));
        }
      }, failure);
    },
  };
}
