import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { moved, syntheticSamples, written } from "@/bench/ink/synthetic";
import { pictureOf } from "@/server/ink/picture";
import { plainlyStaysInk } from "@/shared/ink/plain-ink";
import type { Ink } from "@/shared/ink/routes";

/** Strokes are parted by semicolons, and points by spaces. */
function ink(text: string): Ink {
  return text
    .split("; ")
    .map((stroke) =>
      stroke.split(" ").map((point) => point.split(",").map(Number)),
    ) as Ink;
}

const circle: Ink = [
  Array.from({ length: 40 }, (_, step) => [
    60 * Math.cos(step / 6),
    55 * Math.sin(step / 6),
  ]),
];

test.each<[string, Ink]>([
  ["a circle", circle],
  [
    "dense shading",
    [...ink(Array(400).fill("0,0 100,9").join(" ")), ...ink("110,0 110,9")],
  ],
  ["a dot", ink("5,5")],
  ["an underline", ink("0,0 200,4")],
  ["an arrow", ink("0,20 100,20; 85,8 100,20 85,32")],
  ["a triangle in three strokes", ink("0,90 50,0; 50,0 100,90; 0,90 100,90")],
  ["a box in four strokes", ink("0,0 90,0; 90,0 90,60; 90,60 0,60; 0,60 0,0")],
  ["a star", ink("50,0 80,95 0,35 100,35 20,95 50,0")],
  [
    "an equation",
    [
      ...written("ab"),
      ...ink("36,14 50,14; 36,20 50,21"),
      ...moved(written("cd"), 58, 0),
    ],
  ],
  [
    "a fraction",
    [
      ...written("ab"),
      ...ink("-4,30 34,31"),
      ...moved(written("cd"), 0, 32),
      ...moved(written("k"), 44, 14),
    ],
  ],
])("%s stays ink without a model", (_name, strokes) => {
  expect(plainlyStaysInk(strokes)).toBe(true);
});

test("words, short ones and several lines too, go on to the model at any scale", () => {
  const words = syntheticSamples().filter(({ text }) => text);
  const lines = ["Tekrar", "edilecek", "konular"].flatMap((word, line) =>
    moved(written(word), 0, 34 * line),
  );
  for (const { text, strokes } of [
    ...words,
    { text: "lines", strokes: lines },
  ]) {
    for (const scale of [0.01, 1, 50]) {
      const scaled: Ink = strokes.map((stroke) =>
        stroke.map(([x, y]) => [x * scale, y * scale]),
      );
      expect(plainlyStaysInk(scaled), `${text} at ${scale}`).toBe(false);
    }
  }
});

test("any strokes make a picture of bounded size", async () => {
  const coordinate = fc.double({ min: -1e6, max: 1e6, noNaN: true });
  const strokes = fc.array(
    fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }),
    { minLength: 1 },
  );
  await fc.assert(
    fc.asyncProperty(strokes, async (some) => {
      const { width, height } = await sharp(await pictureOf(some)).metadata();
      expect(Math.max(width, height)).toBeLessThan(1100);
    }),
    { seed: 1, numRuns: 30 },
  );
});
