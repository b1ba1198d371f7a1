import { useCallback, useState } from "react";

import { SharingError } from "@/domain/sharing/SharingError";
import { useAccessGranted } from "@/hooks/useAccessGranted";
import { type Command, useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";

export interface Attempt extends Command {
  refusal: SharingError | null;
}

/** A command whose `SharingError` stays on screen, where any other failure passes as a toast. */
export function useAttempt(): Attempt {
  const { busy, run: runCommand } = useCommand();
  const [refusal, setRefusal] = useState<SharingError | null>(null);
  const { qr } = useServices();
  useAccessGranted(refusal?.reason === "camera_denied" ? qr : null, () => setRefusal(null));

  const run = useCallback<Command["run"]>(
    (thunk, failure, onDone) => {
      setRefusal(null);
      runCommand(
        (dispatch) =>
          dispatch(thunk).then(onDone, (error: unknown) => {
            if (!(error instanceof SharingError)) throw error;
            setRefusal(error);
          }),
        failure,
      );
    },
    [runCommand],
  );

  return { busy, refusal, run };
}
