import { total } from "@/server/pages/numbers";
import type { Point } from "@/shared/geometry/box";

/** Powers of x and y in the surface, each with how firmly it is held at 0 where the text says little. */
const TERMS = [
  { across: 1, down: 0, stiffness: 1e-4 },
  { across: 1, down: 1, stiffness: 1e-4 },
  { across: 2, down: 0, stiffness: 2e-4 },
  { across: 2, down: 1, stiffness: 2e-4 },
  { across: 3, down: 0, stiffness: 1e-4 },
  { across: 3, down: 1, stiffness: 2e-4 },
];

const termsAt = ({ x, y }: Point): number[] =>
  TERMS.map(({ across, down }) => x ** across * y ** down);
const dot = (a: number[], b: number[]): number =>
  total(a.map((value, at) => value * b[at]!));

/** Gauss-Jordan elimination. The system is positive definite, so it needs no pivoting. */
function solve(rows: number[][]): number[] {
  for (const [at, pivot] of rows.entries()) {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[at]! / pivot[at]!;
      pivot.forEach((value, column) => (row[column]! -= factor * value));
    }
  }
  return rows.map((row, at) => row.at(-1)! / row[at]!);
}

/** Each point's terms, then its height, as differences from the mean of its line. */
function equationsOf(line: Point[]): number[][] {
  const rows = line.map((point) => [...termsAt(point), point.y]);
  const means = rows[0]!.map(
    (_, at) => total(rows.map((row) => row[at]!)) / rows.length,
  );
  return rows.map((row) => row.map((value, at) => value - means[at]!));
}

/**
 * Fits one smooth surface to all lines of text, and returns the map that makes them level.
 * Points are measured from the picture's centre, in its long side. Those further than
 * `tolerance` from their line, such as exponents and handwriting, count for less each round.
 */
export function fitCurl(
  lines: Point[][],
  tolerance: number,
): (point: Point) => Point {
  const equations = lines.flatMap(equationsOf);
  let factors = TERMS.map(() => 0);
  for (const slack of [8, 2, 1, 1]) {
    const system = TERMS.map(({ stiffness }, row) =>
      Array.from({ length: TERMS.length + 1 }, (_, column) =>
        row === column ? stiffness : 0,
      ),
    );
    for (const equation of equations) {
      const miss =
        (dot(factors, equation) - equation.at(-1)!) / (slack * tolerance);
      system.forEach((row, term) =>
        equation.forEach(
          (value, column) =>
            (row[column]! += (equation[term]! * value) / (1 + miss ** 2)),
        ),
      );
    }
    factors = solve(system);
  }
  return (point) => ({ x: point.x, y: point.y - dot(factors, termsAt(point)) });
}
