import { createStore } from "zustand/vanilla";
import type { PageTool } from "@/lib/notebook/page-view";
import { type Box, padBox, type Point } from "@/shared/geometry/box";
import { boxAround } from "@/shared/notebook/geometry";
import { type Draft, isBeyondTap } from "@/shared/notebook/tools/tool";

/** A level drag along a line of pencil covers this much above and below it. */
const REACH_PIXELS = 6;

interface CoverActions {
  cover(box: Box): void;
  lift(at: Point): void;
}

/** A drag covers all that it passes over, and a tap lifts a cover. */
export class CoverTool implements PageTool {
  readonly draft = createStore<Draft | null>(() => null);
  private actions: CoverActions | undefined;
  private points: Point[] = [];
  private pixel = 1;

  actWith(actions: CoverActions): void {
    this.actions = actions;
  }

  press(at: Point, pixel: number): void {
    this.points = [at];
    this.pixel = pixel;
  }

  drag(to: Point): void {
    const [from] = this.points;
    if (!from || !(this.draft.getState() || isBeyondTap(from, to, this.pixel)))
      return;
    this.points.push(to);
    const box = padBox(boxAround(this.points), REACH_PIXELS * this.pixel);
    this.draft.setState({ type: "box", box, question: null }, true);
  }

  release(): void {
    const draft = this.draft.getState();
    const [from] = this.points;
    if (draft?.type === "box") this.actions?.cover(draft.box);
    else if (from) this.actions?.lift(from);
    this.cancel();
  }

  cancel(): void {
    this.points = [];
    this.draft.setState(null, true);
  }
}
