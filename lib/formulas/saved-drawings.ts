import type { AccountCache } from "@/lib/store/cache";
import type { Drawing } from "@/shared/formulas/routes";

// A fixed number of small shelves bounds the space used, with no index to keep.
const SHELVES = 4096;
const SHELF_SIZE = 3;

export type DeviceCache = Pick<AccountCache, "getMany" | "setMany">;
export type SavedDrawing = [key: string, drawing: Drawing];

function shelfOf(key: string): string {
  let hash = 0;
  for (let at = 0; at < key.length; at++) {
    hash = Math.imul(hash ^ key.charCodeAt(at), 0x9e3779b1) >>> 0;
  }
  return `formulas/${Math.floor((hash / 2 ** 32) * SHELVES)}`;
}

function parse(shelf: string | null): SavedDrawing[] {
  return shelf ? JSON.parse(shelf) : [];
}

export async function readDrawings(
  cache: DeviceCache,
  keys: string[],
): Promise<SavedDrawing[]> {
  const shelves = await cache.getMany(keys.map(shelfOf));
  return shelves.flatMap(parse).filter(([key]) => keys.includes(key));
}

/** A full shelf drops its oldest drawing, which the server can typeset again. */
export async function saveDrawings(
  cache: DeviceCache,
  drawings: SavedDrawing[],
): Promise<void> {
  const stored = await cache.getMany(drawings.map(([key]) => shelfOf(key)));
  const shelves = new Map<string, SavedDrawing[]>();
  drawings.forEach((saved, at) => {
    const name = shelfOf(saved[0]);
    const shelf = shelves.get(name) ?? parse(stored[at] ?? null);
    shelves.set(name, [saved, ...shelf].slice(0, SHELF_SIZE));
  });
  await cache.setMany(
    [...shelves].map(([name, shelf]) => [name, JSON.stringify(shelf)]),
  );
}
