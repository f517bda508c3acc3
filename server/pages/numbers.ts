/** The value below which `share` of the values lie, or 0 where there are none. */
export function quantile(values: number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

export function total(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** From `-reach` to `reach`. */
export function around(reach: number, step: number): number[] {
  const steps = Math.round(reach / step);
  return Array.from({ length: 2 * steps + 1 }, (_, at) => (at - steps) * step);
}

/** The first of the items with the highest score. */
export function best<Item>(
  items: readonly Item[],
  scoreOf: (item: Item) => number,
): Item | undefined {
  let winner: Item | undefined;
  let highest = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > highest) [winner, highest] = [item, score];
  }
  return winner;
}
