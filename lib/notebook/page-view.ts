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
  private pans = false;
  private panningFrom: Point | null = null;
  private rest: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly tool: PageTool,
    private viewport: Viewport,
    first: Camera,
  ) {
    this.camera = createStore(() => first);
    this.resting = createStore(() => first);
    this.tracker = new PointerTracker({
      press: (at) => this.press(at),
      drag: (to) => this.drag(to),
      release: () => {
        if (!this.panningFrom) tool.release();
      },
      cancel: () => tool.cancel(),
      moveCamera: (move) => this.move(move),
    });
  }

  update(viewport: Viewport, pans: boolean): void {
    this.viewport = viewport;
    this.pans = pans;
  }

  private press(at: Point): void {
    const camera = this.camera.getState();
    this.panningFrom = this.pans ? at : null;
    if (!this.pans) this.tool.press(toPage(camera, at), 1 / camera.scale);
  }

  private drag(to: Point): void {
    if (!this.panningFrom)
      return this.tool.drag(toPage(this.camera.getState(), to));
    this.move({ from: this.panningFrom, to, zoom: 1 });
    this.panningFrom = to;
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
