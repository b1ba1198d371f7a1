import { useRef, useState } from "react";

import { Problem } from "@/domain/Problem";
import { useCommand } from "@/hooks/useCommand";
import type { OnProgress } from "@/store/progress";
import type { Thunk } from "@/store/types";

export interface LongCommand {
  busy: boolean;
  /** From 0 to 1; null until the work has begun, and once it has ended. */
  progress: number | null;
  run: <Result>(
    work: (onProgress: OnProgress) => Thunk<Promise<Result>>,
    failure: string,
    onDone?: (result: Result) => void,
  ) => void;
  /** Stops the work at its next step, if one is left. */
  stop: () => void;
}

const PAINT_EVERY_MS = 100;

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
      async function onProgress(done: number): Promise<void> {
        if (stopped.current) throw new Problem("Stopped. Nothing has been changed.");
        if (done < 1 && performance.now() - paintedAt < PAINT_EVERY_MS) return;
        setProgress(done);
        // File calls can answer at once, which would leave the screen no turn to draw.
        await new Promise((resume) => setTimeout(resume));
        paintedAt = performance.now();
      }
      stopped.current = false;
      setProgress(null);
      run(work(onProgress), failure, onDone);
    },
  };
}
