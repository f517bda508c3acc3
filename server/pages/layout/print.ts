import { within } from "@/server/pages/edges";
import {
  clearOfRules,
  findLettering,
  type Lettering,
} from "@/server/pages/layout/phrases";
import { liftRules, longEdgesOf } from "@/server/pages/layout/rules";
import { type Ink, inkOf, paintOf } from "@/server/pages/pixels/ink";
import { findMarks, type Mark } from "@/server/pages/pixels/marks";
import { greyOf, type Picture, type Plane } from "@/server/pages/pixels/plane";
import { type Box, padBox } from "@/shared/geometry/box";

/** What stands on a straight page, before any of it is read. */
export interface Print extends Lettering {
  grey: Plane;
  ink: Ink;
  marks: Mark[];
  /** Ink that is not body text: figures, tables, lines, pencil. */
  drawings: Mark[];
  /** Coloured or black areas. */
  patches: Mark[];
  /** Patches the size of a number printed in white. */
  badges: Mark[];
  /** Long upright lines. */
  rules: Box[];
  /** The lower edges of long level lines and bands, such as a header's. */
  banners: Box[];
  /** Whether a box reaches the edge of the photo. */
  isCutOff(box: Box): boolean;
}

const TINTED = 45;
const SOLID = 90;

function isBadge({ w, h, pixels }: Mark, em: number): boolean {
  return (
    h > 1.1 * em &&
    h < 3 * em &&
    w > 0.75 * h &&
    w < 2.2 * h &&
    pixels.length > 0.52 * w * h
  );
}

export function findPrint(
  picture: Picture,
  isCutOff: Print["isCutOff"],
): Print {
  const grey = greyOf(picture);
  const ink = inkOf(grey);
  const rules = liftRules(ink);
  const marks = findMarks(ink, ink.threshold);
  const paint = paintOf(picture);

  const { em } = findLettering(marks, rules);
  const badges = findMarks(paint, SOLID).filter((patch) => isBadge(patch, em));
  const onBadges = new Set(
    badges.flatMap((badge) => within(padBox(badge, 1), marks)),
  );
  const { phrases } = findLettering(
    marks.filter((mark) => !onBadges.has(mark)),
    rules,
  );

  const placed = new Set([
    ...onBadges,
    ...phrases.flatMap((phrase) => phrase.marks),
  ]);

  const drawings = marks.filter(
    (mark) => !placed.has(mark) && Math.max(mark.w, mark.h) > em,
  );
  const patches = findMarks(paint, TINTED).filter(
    (patch) =>
      patch.h > 1.45 * em &&
      (patch.w > 5 * em || within(patch, badges).length === 0),
  );
  const banners = [...drawings, ...patches].flatMap((mark) =>
    longEdgesOf(mark, grey.width, 20 * em),
  );

  return {
    em,
    phrases: phrases.flatMap((phrase) => clearOfRules(phrase, rules, em)),
    grey,
    ink,
    marks,
    drawings,
    patches,
    badges,
    rules,
    banners,
    isCutOff,
  };
}
