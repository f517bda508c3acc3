import { type Box, joinBoxes } from "@/shared/geometry/box";

export interface Cluster<Item> {
  bounds: Box;
  items: Item[];
}

/** Joins items, and then the groups they form, until no two belong together. */
export function clustersOf<Item extends { bounds: Box }>(
  items: readonly Item[],
  belongTogether: (a: Cluster<Item>, b: Cluster<Item>) => boolean,
): Cluster<Item>[] {
  const clusters = new Set<Cluster<Item>>();
  for (const item of items) {
    let grown: Cluster<Item> = { bounds: item.bounds, items: [item] };
    for (let joined = true; joined;) {
      joined = false;
      for (const other of clusters) {
        if (!belongTogether(other, grown)) continue;
        clusters.delete(other);
        other.bounds = joinBoxes(other.bounds, grown.bounds);
        for (const member of grown.items) other.items.push(member);
        grown = other;
        joined = true;
      }
    }
    clusters.add(grown);
  }
  return [...clusters];
}
