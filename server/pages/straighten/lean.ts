import { around, best } from "@/server/pages/numbers";
import { type Plane, valueAt } from "@/server/pages/pixels/plane";
import type { Point } from "@/shared/geometry/box";

/** A point that may lie on something upright: a margin, a rule, the edge of the sheet. */
export interface Post extends Point {
  weight: number;
}

interface Lean {
  slant: number;
  /** How much wider the page looks at the bottom than at the top. */
  taper: number;
}

const FAINTEST_EDGE = 5;

/** Points on edges that cross the text's direction and are taller than any letter. */
export function tallEdges(grey: Plane, tilt: number, em: number): Point[] {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const step = (x: number, y: number, down: number): number =>
    valueAt(grey, x + 2 * cos - down * sin, y + 2 * sin + down * cos) -
    valueAt(grey, x - 2 * cos - down * sin, y - 2 * sin + down * cos);
  const offsets = around(0.9 * em, 0.15 * em);
  const reach = Math.hypot(grey.width, grey.height) / 2;
  const points: Point[] = [];
  for (const down of around(reach, Math.max(2 * em, reach / 40))) {
    for (let across = -reach; across < reach; across++) {
      const x = grey.width / 2 + across * cos - down * sin;
      const y = grey.height / 2 + across * sin + down * cos;
      if (x < em || y < em || x > grey.width - em || y > grey.height - em)
        continue;
      const here = step(x, y, 0);
      if (Math.abs(here) < 2 * FAINTEST_EDGE) continue;
      if (
        offsets.every(
          (offset) => Math.sign(here) * step(x, y, offset) > FAINTEST_EDGE,
        )
      ) {
        points.push({ x, y });
        across += em / 2;
      }
    }
  }
  return points;
}

function upright({ slant, taper }: Lean, { x, y }: Point): Point {
  return { x: (x - slant * y) / (1 + taper * y), y: y / (1 + taper * y) };
}

/** Finds the perspective under which most posts stand exactly above one another, and returns the map that undoes it. */
export function fitLean(
  posts: Post[],
  tolerance: number,
): (point: Point) => Point {
  function search(start: Lean, reach: number, laneWidth: number): Lean {
    const lanes = new Float32Array(Math.ceil(3 / laneWidth));
    const leans = around(reach, laneWidth).flatMap((slant) =>
      around(2.5 * reach, 2.5 * laneWidth).map((taper) => ({
        slant: start.slant + slant,
        taper: start.taper + taper,
      })),
    );
    return (
      best(leans, (lean) => {
        let pairs = 1;
        lanes.fill(0);
        for (const post of posts) {
          const lane = ((upright(lean, post).x + 1.5) / laneWidth) | 0;
          pairs +=
            post.weight *
            (2 * lanes[lane]! + lanes[lane - 1]! + lanes[lane + 1]!);
          lanes[lane]! += post.weight;
        }
        // Where the page gives little evidence, the smaller correction wins.
        return (
          pairs * (1 - Math.abs(lean.slant) / 2 - Math.abs(lean.taper) / 4)
        );
      }) ?? start
    );
  }
  const rough = search({ slant: 0, taper: 0 }, 0.2, 2 * tolerance);
  const lean = search(rough, 8 * tolerance, 0.7 * tolerance);
  return (point) => upright(lean, point);
}
