import { createStore } from "zustand/vanilla";
import { PointerTracker } from "@/shared/notebook/pointers";
import type { Line } from "@/shared/notebook/stroke";
import { pressPen } from "@/shared/notebook/tools/pen";
import type { Draft, Drag } from "@/shared/notebook/tools/tool";

/** Rough work in screen points, kept in memory only. */
export class ScratchPaper {
  readonly lines = createStore<Line[]>(() => []);
  readonly draft = createStore<Draft | null>(() => null);
  readonly tracker = new PointerTracker({
    press: (at) => this.hold(pressPen({ pixel: 1, color: "blue" }, at)),
    drag: (to) => {
      this.pen?.move(to);
      this.hold(this.pen);
    },
    release: () => {
      const outcome = this.pen?.finish();
      if (outcome?.type === "line")
        this.lines.setState((lines) => [...lines, outcome.line], true);
      this.hold(null);
    },
    cancel: () => this.hold(null),
    moveCamera: () => undefined,
  });
  private pen: Drag | null = null;

  undo(): void {
    this.lines.setState((lines) => lines.slice(0, -1), true);
  }

  clear(): void {
    this.lines.setState([], true);
  }

  private hold(pen: Drag | null): void {
    this.pen = pen;
    this.draft.setState(pen?.draft() ?? null, true);
  }
}
