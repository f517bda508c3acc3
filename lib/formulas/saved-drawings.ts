import type { AccountCache } from "@/lib/store/cache";
import type { Drawing } from "@/shared/formulas/routes";

// A fixed number of small shelves bounds the space used, with no index to keep.
const SHELVES = 4096;
const SHELF_SIZE = 3;

export type DeviceCache = Pick<AccountCache, "get" | "getMany" | "set">;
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
export async function saveDrawing(
  cache: DeviceCache,
  [key, drawing]: SavedDrawing,
): Promise<void> {
  const shelf = shelfOf(key);
  const others = parse(await cache.get(shelf)).filter(([each]) => each !== key);
  const kept = [[key, drawing], ...others].slice(0, SHELF_SIZE);
  await cache.set(shelf, JSON.stringify(kept));
}
