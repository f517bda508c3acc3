import { createStore } from "zustand/vanilla";
import type { Point } from "@/shared/geometry/box";
import {
  type Camera,
  type CameraMove,
  moveCamera,
  toPage,
  type Viewport,
} from "@/shared/notebook/camera";
import { PointerTracker } from "@/shared/notebook/pointers";

const REST_MS = 100;

/** Gets its points in page units. `pixel` is one point of the screen, in the same units. */
export interface PageTool {
  press(at: Point, pixel: number): void;
  drag(to: Point): void;
  release(): void;
  cancel(): void;
}

/** Stands between the screen and the page: it moves the camera, and hands the tool its points in page units. */
export class PageView {
  readonly camera;
  /** The camera as it last came to rest. */
  readonly resting;
  readonly tracker: PointerTracker;
  private rest: ReturnType<typeof setTimeout> | undefined;

  constructor(
    tool: PageTool,
    private viewport: Viewport,
    first: Camera,
  ) {
    this.camera = createStore(() => first);
    this.resting = createStore(() => first);
    const camera = this.camera.getState;
    this.tracker = new PointerTracker({
      press: (at) => tool.press(toPage(camera(), at), 1 / camera().scale),
      drag: (to) => tool.drag(toPage(camera(), to)),
      release: () => tool.release(),
      cancel: () => tool.cancel(),
      moveCamera: (move) => this.move(move),
    });
  }

  resize(viewport: Viewport): void {
    this.viewport = viewport;
  }

  private move(move: CameraMove): void {
    this.camera.setState((camera) => moveCamera(camera, move, this.viewport));
    clearTimeout(this.rest);
    this.rest = setTimeout(
      () => this.resting.setState(this.camera.getState()),
      REST_MS,
    );
  }
}
