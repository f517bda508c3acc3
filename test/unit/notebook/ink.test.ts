import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  InkWriter,
  type SavedBatch,
  visibleStrokes,
} from "@/shared/notebook/ink";
import { inkPaths, linePath } from "@/shared/notebook/ink-path";
import { inkBatchSchema, MAX_STROKE_POINTS } from "@/shared/notebook/records";
import { packStroke, unpackStroke } from "@/shared/notebook/stroke";
import { circle, lineOf, through, wordIcin } from "@/test/support/handwriting";

function device(name: string) {
  const saved = new Map<string, SavedBatch>();
  let count = 0;
  const writer = new InkWriter(() => ({
    id: `page~${name}${count++}`,
    now: 1,
  }));
  const batches = () => {
    for (const batch of writer.takeUnsaved()) saved.set(batch.id, batch);
    return [...saved.values()];
  };
  return { writer, batches };
}

const idsOn = (batches: SavedBatch[]) =>
  visibleStrokes(batches).map(({ id }) => id);
const dot = lineOf(through([5, 5]));

describe("a stored stroke", () => {
  it("comes back within a twentieth of a unit, however long it is", () => {
    const coordinate = fc.double({ min: -500, max: 5000, noNaN: true });
    const points = fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 1,
      maxLength: 300,
      size: "max",
    });
    fc.assert(
      fc.property(points, (drawn) => {
        const stored = unpackStroke("s", packStroke(lineOf(drawn))).points;
        const errors = drawn.flatMap(({ x, y }, at) => [
          stored[at]!.x - x,
          stored[at]!.y - y,
        ]);
        expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.0501);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it("opens in the format of the first release", () => {
    const { points } = unpackStroke("s", {
      steps: [105, 200, 15, -10],
      color: "blue",
      width: 5,
    });
    expect(points).toEqual(through([10.5, 20], [12, 19]));
  });

  it("is thinned, not refused or cut short, when the pen never lifts", () => {
    const { writer, batches } = device("a");
    writer.add(
      lineOf(
        Array.from({ length: 3 * MAX_STROKE_POINTS + 1 }, (_, at) => ({
          x: at / 20,
          y: 0,
        })),
      ),
    );
    expect(inkBatchSchema.safeParse(batches()[0]).success).toBe(true);
    expect(visibleStrokes(batches())[0]?.bounds.w).toBeCloseTo(750, 0);
  });
});

describe("a page's ink", () => {
  it("keeps every stroke and dot in writing order, across batches", () => {
    const { writer, batches } = device("a");
    const paths = Array.from({ length: 80 }, (_, row) =>
      wordIcin({ x: 0, y: row }),
    ).flat();
    for (const points of paths) writer.add(lineOf(points));
    expect(batches().length).toBeGreaterThan(10);
    expect(
      visibleStrokes(batches().reverse()).map(({ points }) => points),
    ).toEqual(paths);
  });

  it("saves one small record for the 5,000th stroke", () => {
    const { writer, batches } = device("a");
    const line = lineOf(circle({ x: 500, y: 500 }, 20));
    for (let count = 1; count < 5000; count++) writer.add(line);
    batches();
    writer.add(line);
    const unsaved = writer.takeUnsaved();
    expect(unsaved).toHaveLength(1);
    expect(JSON.stringify(unsaved).length).toBeLessThan(10_000);
  });

  it("keeps what each of two offline devices drew and erased", () => {
    const phone = device("phone");
    const tablet = device("tablet");
    const old = phone.writer.add(dot);
    const synced = phone.batches();
    const fromPhone = phone.writer.add(dot);
    const fromTablet = tablet.writer.add(dot);
    tablet.writer.setErased(synced, [old], true);

    expect(idsOn([...tablet.batches(), ...phone.batches()])).toEqual([
      fromPhone,
      fromTablet,
    ]);
  });

  it("stays erased when both devices erase it, and comes back once with its own id", () => {
    const [phone, tablet] = [device("phone"), device("tablet")];
    const id = phone.writer.add(dot);
    const synced = phone.batches();
    const merged = () => [...phone.batches(), ...tablet.batches()];
    phone.writer.setErased(synced, [id], true);
    tablet.writer.setErased(synced, [id], true);
    expect(idsOn(merged())).toEqual([]);

    tablet.writer.setErased(merged(), [id], false);
    expect(idsOn(merged())).toEqual([id]);
  });
});

describe("a drawn path", () => {
  it("gives a dot a length, so that its round caps show", () => {
    expect(linePath(through([3, 4]))).toBe("M3 4h0.1");
  });

  it("keeps a corner between two long sides tight", () => {
    expect(linePath(through([0, 0], [300, 0], [300, 300]))).toContain(
      "L270 0Q300 0 300 30",
    );
  });

  it("joins lines of one pen without changing what lies on top", () => {
    const paths = inkPaths([dot, dot, { ...dot, color: "red" }, dot]);
    expect(paths.map(({ color }) => color)).toEqual(["black", "red", "black"]);
  });
});
