import {
  between,
  bottom,
  middle,
  right,
  topDown,
  within,
} from "@/server/pages/edges";
import { reachDown } from "@/server/pages/layout/extent";
import type { Layout } from "@/server/pages/layout/labels";
import { isLine } from "@/server/pages/layout/phrases";
import { around, best } from "@/server/pages/numbers";
import type { Box } from "@/shared/geometry/box";

/** In ems: how far a column's first option may stand from its left edge. */
const WIDEST_INDENT = 6;
const NARROWEST_COLUMN = 12;

/** A table's lines are shorter than this. */
const SHORTEST_DIVIDER = 25;

function crosses(box: Box, x: number, by: number): boolean {
  return box.x < x - by && right(box) > x + by;
}

/** The part of the page in an area. Frames and bands that run past its sides belong to no question there. */
function partOf(page: Layout, area: Box): Layout {
  const slack = 2 * page.em;
  const fits = (box: Box): boolean =>
    box.x > area.x - slack && right(box) < right(area) + slack;
  return {
    ...page,
    area,
    phrases: within(area, page.phrases),
    badges: within(area, page.badges),
    numerals: within(area, page.numerals),
    options: within(area, page.options),
    rules: within(area, page.rules),
    drawings: within(area, page.drawings).filter(fits),
    patches: within(area, page.patches).filter(fits),
  };
}

/** The upright line through a point, as far as it runs before a line of text crosses it. */
function laneThrough({ area, phrases, em }: Layout, x: number, y: number): Box {
  const lines = phrases.filter(
    (phrase) => isLine(phrase, em) && crosses(phrase, x, 0.6 * em),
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
function laneBefore(page: Layout, start: Box): Box {
  const { area, em, phrases, options } = page;
  const reach = (WIDEST_INDENT / 2) * em;
  const lanes = around(reach - em / 4, em / 4).map((shift) =>
    laneThrough(page, start.x - reach + shift, middle(start)),
  );
  return best(lanes, (lane) => {
    const band = { ...area, y: lane.y, h: lane.h };
    const cut = within(band, phrases).filter(
      (phrase) => phrase.w > 0.8 * em && crosses(phrase, lane.x, 0),
    );
    const stolen = within(band, options).filter(
      (option) => option.x > lane.x && right(option) < start.x,
    );
    return Math.round(lane.h / (8 * em)) - cut.length - stolen.length;
  })!;
}

/** What begins just right of the lane. */
function along<Item extends Box>(lane: Box, items: Item[], em: number): Item[] {
  return items.filter(
    (item) =>
      item.x > lane.x - em / 2 &&
      item.x < lane.x + (WIDEST_INDENT + 3) * em &&
      middle(item) > lane.y &&
      middle(item) < bottom(lane),
  );
}

/** Numbers and lines of text along the lane that could open a question. */
function openingsAlong(
  { numerals, phrases, options, em }: Layout,
  lane: Box,
): Box[] {
  const isOption = (box: Box): boolean =>
    options.some(
      ({ x, y }) =>
        Math.abs(y - box.y) < em && box.x - x < 3 * em && box.x >= x,
    );
  const starts = [
    ...numerals.filter(({ certainty }) => certainty === 1),
    ...phrases.filter((phrase) => isLine(phrase, em)),
  ];
  return along(lane, starts, em).filter((start) => !isOption(start));
}

/** Whether the lane has a column on each side, rather than the halves of a table or of a row of options. */
function partsColumns(page: Layout, lane: Box, rule?: Box): boolean {
  const { area, em } = page;
  if (Math.min(lane.x - area.x, right(area) - lane.x) < WIDEST_INDENT * em)
    return false;
  const left = partOf(page, between(area.x, lane.y, lane.x, bottom(lane)));
  if (
    left.phrases.filter((phrase) => isLine(phrase, em)).length +
      left.options.length <
    3
  )
    return false;

  const openings = openingsAlong(page, lane);
  if (rule && openings.length >= 3) {
    const isNumbered = [left.numerals, along(lane, page.numerals, em)].every(
      (side) => side.some(({ certainty }) => certainty === 1),
    );
    if (
      rule.h > SHORTEST_DIVIDER * em &&
      (isNumbered || lane.h > 1.5 * SHORTEST_DIVIDER * em) &&
      left.phrases.some(({ w }) => w > NARROWEST_COLUMN * em)
    )
      return true;
  }
  return along(lane, page.options, em).some((option) => {
    const above = openings.filter(
      ({ x, y }) => y < option.y && x < option.x + em / 2,
    );
    return above.length >= (option.letter === 0 ? 1 : 3);
  });
}

/** Leaves out the end of full-width text above the columns, and the start of a full-width question below. */
function trimLane(page: Layout, lane: Box): Box {
  const { area, em } = page;
  const { options, numerals } = partOf(page, { ...area, y: lane.y, h: lane.h });
  const margin = Math.min(...options.map(({ x }) => x)) + em / 2;
  const numbers = numerals.filter(
    ({ x, certainty }) => certainty === 1 && x < margin,
  );
  const rightStart = Math.min(...openingsAlong(page, lane).map(({ y }) => y));
  const endsAbove = options.filter(
    (option) =>
      bottom(option) < rightStart &&
      (option.x > lane.x || !numbers.some(({ y }) => y < option.y)),
  );
  const wideEnd = Math.max(lane.y, ...endsAbove.map(bottom));
  const top =
    Math.min(
      rightStart,
      ...numbers.map(({ y }) => y).filter((y) => y > wideEnd),
    ) -
    em / 2;

  const unanswered = numbers.find(
    ({ y }) => y > (options.at(-1)?.y ?? Infinity),
  );
  const goesOn = page.options.some(({ y }) => y > bottom(lane));
  const paragraphEnd = reachDown(
    page.phrases.toSorted(topDown),
    lane.y,
    Math.min(lane.y + 5 * em, numbers[0]?.y ?? Infinity),
    0.8 * em,
  );
  const end = goesOn ? (unanswered?.y ?? bottom(lane)) - em / 2 : bottom(lane);
  return between(lane.x, endsAbove.length ? top : paragraphEnd, lane.x, end);
}

/** Cuts a page into columns and full-width bands, in reading order. */
export function columnsOf(page: Layout, depth = 5): Layout[] {
  const { area, em } = page;
  const starts = [
    ...page.options.filter(({ letter }) => letter === 0),
    ...page.numerals.filter(({ certainty }) => certainty === 1),
  ];
  const ruled = page.rules.map((rule) =>
    laneThrough(page, rule.x, middle(rule)),
  );
  const open = starts
    .filter(
      ({ x }) =>
        x > area.x + NARROWEST_COLUMN * em &&
        page.options.some(
          (option) => Math.abs(option.x - x) < WIDEST_INDENT * em,
        ),
    )
    .map((start) => laneBefore(page, start));
  const gutters = [...ruled, ...open].filter((lane) =>
    partsColumns(page, lane, page.rules[ruled.indexOf(lane)]),
  );
  const longest = best(
    gutters,
    (lane) => lane.h * (ruled.includes(lane) ? 1.5 : 1),
  );
  if (!longest || depth === 0) return [page];

  const gutter = trimLane(page, longest);
  return [
    between(area.x, area.y, right(area), gutter.y),
    between(area.x, gutter.y, gutter.x, bottom(gutter)),
    between(gutter.x, gutter.y, right(area), bottom(gutter)),
    between(area.x, bottom(gutter), right(area), bottom(area)),
  ]
    .filter(({ h }) => h > 0)
    .flatMap((part) => columnsOf(partOf(page, part), depth - 1));
}
