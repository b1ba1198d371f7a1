import type { Stroke } from "./drawing";
import { pathOf, type Step } from "../widget/path";
import type { Path } from "../widget/scene";

/** A Catmull-Rom curve through the points. A lone point is a line of no length, which draws a dot. */
export function strokePath({ points }: Pick<Stroke, "points">): Path {
  const steps = points.map((to, index): Step => {
    const from = points[index - 1];
    if (!from) return ["M", ...to];
    const before = points[index - 2] ?? from;
    const after = points[index + 1] ?? to;
    return ["C", ...control(from, before, to), ...control(to, after, from), ...to];
  });
  const [first, second] = points;
  return pathOf(first && !second ? [...steps, ["L", first[0] + 0.01, first[1]]] : steps);
}

type Pair = Stroke["points"][number];

function control([x, y]: Pair, behind: Pair, ahead: Pair): Pair {
  return [x + (ahead[0] - behind[0]) / 6, y + (ahead[1] - behind[1]) / 6];
}
