import { describe, expect, it } from "vitest";
import type { Point } from "@/shared/geometry/box";
import {
  type CameraMove,
  fitCamera,
  moveCamera,
  regionToDraw,
  toPage,
} from "@/shared/notebook/camera";
import { type PointerKind, PointerTracker } from "@/shared/notebook/pointers";
import { through } from "@/test/support/handwriting";

function screen() {
  const strokes: Point[][] = [];
  const moves: CameraMove[] = [];
  let drawing: Point[] = [];
  const tracker = new PointerTracker({
    press: (at) => (drawing = [at]),
    drag: (to) => drawing.push(to),
    release: () => strokes.push(drawing),
    cancel: () => (drawing = []),
    moveCamera: (move) => moves.push(move),
  });
  return { tracker, strokes, moves };
}

const contact =
  (kind: PointerKind, id: number) => (x: number, y: number, time: number) => ({
    id,
    kind,
    at: { x, y },
    time,
  });
const stylus = contact("stylus", 1);
const finger = contact("finger", 2);
const thumb = contact("finger", 3);

describe("a palm", () => {
  it.each(["before", "after"])(
    "that lands %s the stylus leaves no dot, line or scroll",
    (order) => {
      const { tracker, strokes, moves } = screen();
      if (order === "before") tracker.down(finger(300, 500, 0));
      tracker.down(stylus(40, 100, 100));
      if (order === "after") tracker.down(finger(300, 500, 110));
      tracker.down(thumb(330, 540, 115));
      tracker.move(finger(340, 520, 120));
      tracker.up(stylus(140, 100, 200));
      tracker.move(finger(380, 560, 900));
      tracker.up(finger(380, 560, 1000));

      expect(strokes).toEqual([through([40, 100], [140, 100])]);
      expect(moves).toEqual([]);
    },
  );

  it("draws nothing between words, but a finger draws once the stylus is put away", () => {
    const { tracker, strokes } = screen();
    tracker.down(stylus(0, 0, 0));
    tracker.up(stylus(0, 0, 10));
    for (const time of [5000, 60_000]) {
      tracker.down(finger(time, 0, time));
      tracker.up(finger(time, 0, time + 50));
    }
    expect(strokes.map(([first]) => first?.x)).toEqual([0, 60_000]);
  });

  it("that the system cancels is dropped, while an interrupted stylus keeps its line", () => {
    const { tracker, strokes } = screen();
    for (const pointer of [finger, stylus]) {
      tracker.down(pointer(1, 1, 0));
      tracker.move(pointer(50, 1, 10));
      tracker.cancel(pointer(0, 0, 20));
    }
    expect(strokes).toEqual([through([1, 1], [50, 1])]);
  });
});

describe("a second finger", () => {
  it("turns the first one's stroke into a pinch", () => {
    const { tracker, strokes, moves } = screen();
    tracker.down(finger(100, 100, 0));
    tracker.down(thumb(200, 100, 40));
    tracker.move(thumb(300, 100, 80));
    tracker.up(thumb(300, 100, 90));
    tracker.up(finger(120, 100, 200));

    expect(strokes).toEqual([]);
    expect(moves).toEqual([
      { from: { x: 150, y: 100 }, to: { x: 200, y: 100 }, zoom: 2 },
    ]);
  });

  it("does not spoil a stroke that is well under way", () => {
    const { tracker, strokes, moves } = screen();
    tracker.down(finger(0, 0, 0));
    tracker.move(finger(100, 0, 300));
    tracker.down(thumb(300, 300, 310));
    tracker.move(thumb(350, 350, 320));
    tracker.up(finger(200, 0, 400));

    expect(strokes).toEqual([through([0, 0], [100, 0], [200, 0])]);
    expect(moves).toEqual([]);
  });
});

describe("the camera", () => {
  const viewport = { width: 400, height: 500, pageHeight: 1400 };
  const whole = fitCamera(viewport, "whole");
  const middle = { x: 220, y: 230 };

  it("keeps the place under the fingers while zooming", () => {
    const zoomed = moveCamera(
      whole,
      { from: middle, to: middle, zoom: 3 },
      viewport,
    );
    expect(zoomed.scale).toBeCloseTo(3 * whole.scale);
    expect(toPage(zoomed, middle).x).toBeCloseTo(toPage(whole, middle).x);
    expect(toPage(zoomed, middle).y).toBeCloseTo(toPage(whole, middle).y);
  });

  it("cannot lose the page", () => {
    expect(
      moveCamera(
        whole,
        { from: middle, to: { x: 9000, y: -9000 }, zoom: 0.01 },
        viewport,
      ),
    ).toEqual(whole);
  });

  it("draws at most three screens at the deepest zoom", () => {
    const deepest = moveCamera(
      whole,
      { from: middle, to: middle, zoom: 1000 },
      viewport,
    );
    const { w, h } = regionToDraw(deepest, viewport);
    expect(w * h * deepest.scale ** 2).toBeCloseTo(3 * 400 * 500);
  });
});
