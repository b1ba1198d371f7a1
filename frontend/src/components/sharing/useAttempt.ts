import { useCallback, useState } from "react";

import { Obstacle } from "@/domain/sharing/Obstacle";
import { type Command, useCommand } from "@/hooks/useCommand";

export interface Attempt extends Command {
  obstacle: Obstacle | null;
}

/** A command whose `Obstacle` stays on screen, where any other failure passes as a toast. */
export function useAttempt(): Attempt {
  const { busy, run: runCommand } = useCommand();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  const run = useCallback<Command["run"]>(
    (thunk, failure, onDone) => {
      setObstacle(null);
      runCommand(
        (dispatch) =>
          dispatch(thunk).then(onDone, (error: unknown) => {
            if (!(error instanceof Obstacle)) throw error;
            setObstacle(error);
          }),
        failure,
      );
    },
    [runCommand],
  );

  return { busy, obstacle, run };
}
