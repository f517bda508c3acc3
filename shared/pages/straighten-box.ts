import {
  type Box,
  intersectionOverUnion,
  type Point,
} from "@/shared/geometry/box";
import {
  MESH_CELLS,
  type PageRegion,
  type StraightPage,
} from "@/shared/pages/reading";

const SAME_BOX = 0.98;
const EDGE_STEPS = [0, 0.25, 0.5, 0.75, 1];

/**
 * Carries a box from the photo onto its straightened page, both in fractions.
 * A box that is still one of the `found` regions gets that region's tight box;
 * any other keeps everything that was inside it on the photo.
 */
export function straightenBox(
  { mesh }: Pick<StraightPage, "mesh">,
  box: Box,
  found: PageRegion[] = [],
): Box {
  const region = found.find(
    (other) => intersectionOverUnion(other.box, box) >= SAME_BOX,
  );
  if (region) return region.straightBox;

  const outline = EDGE_STEPS.flatMap((step) => [
    { x: box.x + step * box.w, y: box.y },
    { x: box.x + step * box.w, y: box.y + box.h },
    { x: box.x, y: box.y + step * box.h },
    { x: box.x + box.w, y: box.y + step * box.h },
  ]);
  return boxWithinPage(outline.map((point) => carryPoint(mesh, point)));
}

/** The smallest box around the points, cut to the page. */
export function boxWithinPage(points: Point[]): Box {
  const xs = points.map(({ x }) => withinPage(x));
  const ys = points.map(({ y }) => withinPage(y));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

function withinPage(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

function carryPoint(mesh: number[], point: Point): Point {
  const x = withinPage(point.x) * MESH_CELLS;
  const y = withinPage(point.y) * MESH_CELLS;
  const column = Math.min(Math.floor(x), MESH_CELLS - 1);
  const row = Math.min(Math.floor(y), MESH_CELLS - 1);
  const carried = { x: 0, y: 0 };
  for (const cornerRow of [row, row + 1]) {
    for (const cornerColumn of [column, column + 1]) {
      const weight =
        (1 - Math.abs(x - cornerColumn)) * (1 - Math.abs(y - cornerRow));
      const at = 2 * (cornerRow * (MESH_CELLS + 1) + cornerColumn);
      carried.x += weight * (mesh[at] ?? 0);
      carried.y += weight * (mesh[at + 1] ?? 0);
    }
  }
  return carried;
}
