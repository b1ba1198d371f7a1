import { useEffect, useState } from "react";

import { useReducedMotion } from "../ui";

/** Runs from 0 to 1, a frame at a time, each time `playing` turns true. At rest it is 1. */
export function useElapsed(playing: boolean, duration: number): number {
  const moves = !useReducedMotion() && playing;
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (!moves) return;
    let start: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      start ??= now;
      setShare(Math.min(1, (now - start) / duration));
      if (now - start < duration) frame = requestAnimationFrame(step);
    });
    return () => {
      cancelAnimationFrame(frame);
      setShare(0);
    };
  }, [moves, duration]);

  return moves ? share : 1;
}
