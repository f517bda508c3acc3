import { between, bottom, middle, right, within } from "@/server/pages/edges";
import type { Layout } from "@/server/pages/layout/labels";
import { around, best } from "@/server/pages/numbers";
import type { Box } from "@/shared/geometry/box";

/** In ems: how far a column's first option may stand from its left edge. */
const WIDEST_INDENT = 6;
/** In ems: a phrase this long is a line of text, not a label or a stray mark. */
export const LINE = 5;

const crosses = (box: Box, x: number): boolean => box.x < x && right(box) > x;

/** The upright line through a point, as far as it runs before a line of text crosses it. */
function laneThrough(
  { phrases, em }: Layout,
  area: Box,
  x: number,
  y: number,
): Box {
  const lines = within(area, phrases).filter(
    (phrase) => phrase.w > LINE * em && crosses(phrase, x),
  );
  const top = Math.max(
    area.y,
    ...lines.filter((line) => middle(line) < y).map(bottom),
  );
  const end = Math.min(
    bottom(area),
    ...lines.filter((line) => middle(line) >= y).map((line) => line.y),
  );
  return between(x, top, x, Math.max(top, end));
}

/** The longest and clearest lane just left of something that may start a column. */
function laneBefore(page: Layout, area: Box, start: Box): Box {
  const { em, phrases } = page;
  const reach = (WIDEST_INDENT / 2) * em;
  const lanes = around(reach - em / 4, em / 4).map((shift) =>
    laneThrough(page, area, start.x - reach + shift, middle(start)),
  );
  return best(lanes, (lane) => {
    const cut = within({ ...area, y: lane.y, h: lane.h }, phrases).filter(
      (phrase) => crosses(phrase, lane.x),
    );
    return Math.round(lane.h / (8 * em)) - cut.length;
  })!;
}

/** Numbers and lines of text that begin just right of the lane. */
function openingsAlong(
  { numerals, phrases, options, em }: Layout,
  lane: Box,
): Box[] {
  const isOption = (box: Box): boolean =>
    options.some(
      ({ x, y }) =>
        Math.abs(y - box.y) < em && box.x - x < 3 * em && box.x >= x,
    );
  return [
    ...numerals.filter(({ certainty }) => certainty === 1),
    ...phrases.filter(({ w }) => w > LINE * em),
  ].filter(
    (box) =>
      box.x > lane.x &&
      box.x < lane.x + (WIDEST_INDENT + 3) * em &&
      middle(box) > lane.y &&
      middle(box) < bottom(lane) &&
      !isOption(box),
  );
}

/** Whether questions of their own stand right of the lane, and other text left of it. */
function partsColumns(
  page: Layout,
  area: Box,
  lane: Box,
  isRuled: boolean,
): boolean {
  const { em, options, phrases } = page;
  const left = between(area.x, lane.y, lane.x, bottom(lane));
  const linesLeft = within(left, phrases).filter(
    ({ w }) => w > LINE * em,
  ).length;
  if (linesLeft + within(left, options).length < 3) return false;
  const openings = openingsAlong(page, lane);
  if (isRuled && openings.length >= 3) return true;
  const [first] = within(
    { ...lane, w: (WIDEST_INDENT + 3) * em },
    options,
  ).filter((option) => openings.some((opening) => opening.y < option.y));
  return first !== undefined && (first.letter === 0 || openings.length >= 3);
}

/** Leaves out the end of a full-width question above the columns, and the start of one below. */
function trimLane(page: Layout, area: Box, lane: Box): Box {
  const { em } = page;
  const band = { ...area, y: lane.y, h: lane.h };
  const options = within(band, page.options);
  const margin = Math.min(...options.map(({ x }) => x)) + em / 2;
  const numbers = within(band, page.numerals).filter(
    ({ x, certainty }) => certainty === 1 && x < margin,
  );
  const opening = Math.min(
    ...[...openingsAlong(page, lane), ...numbers].map(({ y }) => y),
  );
  const top = options.some((option) => bottom(option) < opening)
    ? opening - em / 2
    : lane.y;

  const unanswered = numbers.find(
    ({ y }) => y > (options.at(-1)?.y ?? Infinity),
  );
  const goesOn = within(area, page.options).some(({ y }) => y > bottom(lane));
  return between(
    lane.x,
    top,
    lane.x,
    unanswered && goesOn ? unanswered.y - em / 2 : bottom(lane),
  );
}

/** Cuts an area into columns and full-width bands, in reading order. */
export function columnsIn(page: Layout, area: Box, depth = 5): Box[] {
  const starts = [
    ...page.options.filter(({ letter }) => letter === 0),
    ...page.numerals.filter(({ certainty }) => certainty === 1),
  ];
  const ruled = within(area, page.rules).map((rule) =>
    laneThrough(page, area, rule.x, middle(rule)),
  );
  const open = within(area, starts)
    .filter(({ x }) => x > area.x + 2 * WIDEST_INDENT * page.em)
    .map((start) => laneBefore(page, area, start));
  const gutters = [...ruled, ...open].filter((lane) =>
    partsColumns(page, area, lane, ruled.includes(lane)),
  );
  const longest = best(
    gutters,
    (lane) => lane.h * (ruled.includes(lane) ? 1.5 : 1),
  );
  if (!longest || depth === 0) return [area];

  const gutter = trimLane(page, area, longest);
  return [
    between(area.x, area.y, right(area), gutter.y),
    between(area.x, gutter.y, gutter.x, bottom(gutter)),
    between(gutter.x, gutter.y, right(area), bottom(gutter)),
    between(area.x, bottom(gutter), right(area), bottom(area)),
  ]
    .filter(({ h }) => h > 0)
    .flatMap((part) => columnsIn(page, part, depth - 1));
}

/** The part of the page that stands in one column. Frames and bands that run past it belong to no question. */
export function columnOf(page: Layout, area: Box): Layout {
  const slack = 2 * page.em;
  const fits = (box: Box): boolean =>
    box.x > area.x - slack && right(box) < right(area) + slack;
  return {
    ...page,
    phrases: within(area, page.phrases),
    badges: within(area, page.badges),
    numerals: within(area, page.numerals),
    options: within(area, page.options),
    drawings: within(area, page.drawings).filter(fits),
    patches: within(area, page.patches).filter(fits),
  };
}
