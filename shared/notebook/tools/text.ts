import type { Point } from "@/shared/geometry/box";
import { distanceToBox, leastBy } from "@/shared/notebook/geometry";
import {
  keepTextOnPage,
  type SavedTextBox,
  textBounds,
} from "@/shared/notebook/text-layout";
import {
  type Drag,
  isBeyondTap,
  type Scene,
} from "@/shared/notebook/tools/tool";

const REACH_PIXELS = 14;

export function textBoxAt(
  { textBoxes, pixel }: Scene,
  at: Point,
): SavedTextBox | undefined {
  const distanceTo = (textBox: SavedTextBox): number =>
    distanceToBox(at, textBounds(textBox));
  return leastBy(
    textBoxes.filter((textBox) => distanceTo(textBox) <= REACH_PIXELS * pixel),
    distanceTo,
  );
}

/** A tap edits the text under it or begins a new one; a drag moves it. */
export function pressText(scene: Scene, at: Point): Drag {
  const held = textBoxAt(scene, at);
  let dragged: Point | null = null;

  const moved = (): { type: "moveText"; textBox: SavedTextBox } | null => {
    if (!held || !dragged) return null;
    const shifted = {
      ...held,
      x: held.x + dragged.x - at.x,
      y: held.y + dragged.y - at.y,
    };
    return {
      type: "moveText",
      textBox: { ...keepTextOnPage(shifted, scene.height), id: held.id },
    };
  };
  return {
    move(to) {
      if (dragged || isBeyondTap(at, to, scene.pixel)) dragged = to;
    },
    draft: moved,
    finish() {
      if (dragged) return moved();
      return held
        ? { type: "editText", textBox: held }
        : { type: "newText", at };
    },
  };
}
