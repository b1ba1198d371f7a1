import { useEffect, useState } from "react";

/** A flag that lowers itself a while after it is raised, and the function that raises it. */
export function useMoment(lasts: number, atFirst = false): [raised: boolean, raise: () => void] {
  const [raised, setRaised] = useState(atFirst);

  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => setRaised(false), lasts);
    return () => clearTimeout(timer);
  }, [raised, lasts]);

  return [raised, () => setRaised(true)];
}
