import { expect, test, vi } from "vitest";
import { Drawings } from "@/lib/formulas/drawings";
import type { Formula } from "@/shared/formulas/routes";

const formula = (tex: string) => ({ tex, display: false });
const drawingOf = ({ tex }: Formula) => [
  { width: 1, ascent: 1, depth: 0, path: tex },
];
const online = async (formulas: Formula[]) => formulas.map(drawingOf);
const offline = () => Promise.reject(new Error("offline"));

function device() {
  const values = new Map<string, string | null>();
  return {
    values,
    getMany: async (keys: string[]) =>
      keys.map((key) => values.get(key) ?? null),
    setMany: async (changes: [string, string | null][]) =>
      changes.forEach((change) => values.set(...change)),
  };
}

test("the formulas of one render go to the server in one call, each once", async () => {
  const typeset = vi.fn(online);
  const drawings = new Drawings(device(), typeset);
  await Promise.all(
    ["x", "y", "x"].map((tex) => drawings.load([formula(tex)])),
  );
  expect(typeset.mock.calls).toEqual([[[formula("x"), formula("y")]]]);
});

test("a drawing is there offline after a restart", async () => {
  const cache = device();
  await new Drawings(cache, online).load([formula("x")]);
  const restarted = new Drawings(cache, offline);
  await restarted.load([formula("x"), formula("y")]);
  expect(restarted.get(formula("x"))).toEqual(drawingOf(formula("x")));
  expect(restarted.get(formula("y"))).toBeUndefined();
});

test("what failed offline is fetched on the next try, also on a full device", async () => {
  const full = { ...device(), set: offline };
  const drawings = new Drawings(
    full,
    vi.fn(online).mockImplementationOnce(offline),
  );
  await drawings.load([formula("x")]);
  await drawings.load([]);
  expect(drawings.get(formula("x"))).toEqual(drawingOf(formula("x")));
});

test("the device keeps at most 12,288 drawings", async () => {
  const cache = device();
  const drawings = new Drawings(cache, online);
  for (let n = 0; n < 20_000; n += 20) {
    await drawings.load(
      Array.from({ length: 20 }, (_, at) => formula(`x=${n + at}`)),
    );
  }
  const kept = [...cache.values.values()].flatMap((shelf) =>
    JSON.parse(shelf!),
  );
  expect(kept.length).toBeGreaterThan(11_000);
  expect(kept.length).toBeLessThanOrEqual(12_288);
});
