import { type InkBatch, keyOnPage } from "@/shared/notebook/records";
import {
  type Line,
  packStroke,
  type Stroke,
  unpackStroke,
} from "@/shared/notebook/stroke";

const BATCH_STROKES = 40;
const BATCH_STEPS = 4000;
const BATCH_ERASURES = 200;

export type SavedBatch = InkBatch & { id: string };

/** The strokes of one batch that have not been erased. */
export interface InkLayer {
  id: string;
  strokes: Stroke[];
}

/** A batch is unpacked once, and keeps its layer until its erasures change, so a new stroke redraws nothing else. */
const unpacked = new WeakMap<
  SavedBatch,
  { all: Stroke[]; erased: string; layer: InkLayer }
>();

function strokeId(batchId: string, index: number): string {
  return `${keyOnPage(batchId)}.${index}`;
}

function layerOf(
  batch: SavedBatch,
  erasedIds: readonly string[] = [],
): InkLayer {
  const known = unpacked.get(batch);
  const erased = erasedIds.join();
  if (known?.erased === erased) return known.layer;

  const all =
    known?.all ??
    batch.strokes.map((packed, index) =>
      unpackStroke(strokeId(batch.id, index), packed),
    );
  const layer = {
    id: batch.id,
    strokes: all.filter(({ id }) => !erasedIds.includes(id)),
  };
  unpacked.set(batch, { all, erased, layer });
  return layer;
}

function erasureCounts(batches: readonly SavedBatch[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { erasures } of batches) {
    for (const [id, count] of Object.entries(erasures)) {
      counts.set(id, Math.max(count, counts.get(id) ?? 0));
    }
  }
  return counts;
}

function meansErased(count = 0): boolean {
  return count % 2 === 1;
}

/** A page's ink in writing order. The order in which its batches arrived does not matter. */
export function inkLayers(batches: readonly SavedBatch[]): InkLayer[] {
  const erasedByBatch = new Map<string, string[]>();
  for (const [id, count] of erasureCounts(batches)) {
    if (!meansErased(count)) continue;
    const batchKey = id.slice(0, id.lastIndexOf("."));
    erasedByBatch.set(batchKey, [...(erasedByBatch.get(batchKey) ?? []), id]);
  }
  return [...batches]
    .sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1))
    .map((batch) => layerOf(batch, erasedByBatch.get(keyOnPage(batch.id))));
}

export function visibleStrokes(batches: readonly SavedBatch[]): Stroke[] {
  return inkLayers(batches).flatMap(({ strokes }) => strokes);
}

function isFull({ strokes, erasures }: InkBatch): boolean {
  return (
    strokes.length >= BATCH_STROKES ||
    Object.keys(erasures).length >= BATCH_ERASURES ||
    strokes.reduce((sum, { steps }) => sum + steps.length, 0) >= BATCH_STEPS
  );
}

/** Appends to small batches of its own, so a change costs the same on a full page as on an empty one. */
export class InkWriter {
  private open: SavedBatch | null = null;
  private readonly unsaved = new Map<string, SavedBatch>();

  constructor(private readonly begin: () => { id: string; now: number }) {}

  /** Gives the new stroke's id. */
  add(line: Line): string {
    const batch = this.batchWithRoom();
    this.keep({ ...batch, strokes: [...batch.strokes, packStroke(line)] });
    return strokeId(batch.id, batch.strokes.length);
  }

  setErased(
    page: readonly SavedBatch[],
    strokeIds: readonly string[],
    erased: boolean,
  ): void {
    if (strokeIds.length === 0) return;
    const counts = erasureCounts(page);
    for (const id of strokeIds) {
      const count = counts.get(id) ?? 0;
      if (meansErased(count) === erased) continue;
      const batch = this.batchWithRoom();
      this.keep({ ...batch, erasures: { ...batch.erasures, [id]: count + 1 } });
    }
  }

  /** The batches that changed since the last call. */
  takeUnsaved(): SavedBatch[] {
    const batches = [...this.unsaved.values()];
    this.unsaved.clear();
    return batches;
  }

  private keep(batch: SavedBatch): void {
    this.open = batch;
    this.unsaved.set(batch.id, batch);
  }

  private batchWithRoom(): SavedBatch {
    if (this.open && !isFull(this.open)) return this.open;
    const { id, now } = this.begin();
    const startedAt = Math.max(now, (this.open?.startedAt ?? 0) + 1);
    return { id, startedAt, strokes: [], erasures: {} };
  }
}
