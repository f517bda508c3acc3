import type { Point } from "@/shared/geometry/box";
import {
  boxAround,
  boxesMeet,
  distance,
  loopContains,
} from "@/shared/notebook/geometry";
import type { Stroke } from "@/shared/notebook/stroke";
import { textBoxAt } from "@/shared/notebook/tools/text";
import {
  type Drag,
  isBeyondTap,
  type Scene,
} from "@/shared/notebook/tools/tool";

const SPACING_PIXELS = 4;
const SAMPLES = 8;

/** A stroke counts when most of it is inside, so a hasty loop may clip a letter's tail. */
function strokesInside(
  loop: readonly Point[],
  strokes: readonly Stroke[],
): Stroke[] {
  const reach = boxAround(loop);
  return strokes.filter(({ bounds, points }) => {
    if (!boxesMeet(bounds, reach)) return false;
    const stride = Math.ceil(points.length / SAMPLES);
    const samples = points.filter((_, index) => index % stride === 0);
    return (
      samples.filter((point) => loopContains(loop, point)).length >
      samples.length / 2
    );
  });
}

/** A loop selects ink. A tap selects nothing, or edits the text under it. */
export function pressLasso(scene: Scene, at: Point): Drag {
  const points = [at];
  return {
    move(to) {
      if (distance(points.at(-1) ?? at, to) >= SPACING_PIXELS * scene.pixel)
        points.push(to);
    },
    draft: () => ({ type: "loop", points: [...points] }),
    finish() {
      if (points.some((point) => isBeyondTap(at, point, scene.pixel))) {
        return {
          type: "select",
          strokes: strokesInside(points, scene.strokes),
        };
      }
      const textBox = textBoxAt(scene, at);
      return textBox
        ? { type: "editText", textBox }
        : { type: "select", strokes: [] };
    },
  };
}
