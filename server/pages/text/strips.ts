import { bottom, hull, right } from "@/server/pages/edges";
import { findMarks, type Mark } from "@/server/pages/pixels/marks";
import {
  emptyPlane,
  type Plane,
  stretch,
  valueAt,
} from "@/server/pages/pixels/plane";
import { quantile } from "@/server/pages/numbers";

const STRIP_HEIGHT = 48;

/** Black on white, at the height that Tesseract reads. With a margin at the sides it doubles the first letter. */
function intoStrip({ data, width, height }: Plane): Plane {
  const margin = Math.ceil(0.25 * height);
  const strip = emptyPlane(width + 2, height + 2 * margin);
  const black = data.reduce((most, value) => Math.max(most, value), 1);
  strip.data.fill(255);
  data.forEach((value, at) => {
    const place =
      (Math.floor(at / width) + margin) * strip.width + (at % width) + 1;
    strip.data[place] = 255 - (255 * value) / black;
  });
  return stretch(
    strip,
    Math.ceil((strip.width * STRIP_HEIGHT) / strip.height),
    STRIP_HEIGHT,
  );
}

/** Only these marks, with their soft edges: a pencil ring or a neighbouring line stays out. */
export function stripOfMarks(
  ink: Plane,
  marks: Mark[],
  longest = Infinity,
): Plane {
  const { x, y, w, h } = hull(marks);
  const cut = emptyPlane(Math.min(w, Math.ceil(longest)) + 2, h + 2);
  for (const { pixels } of marks) {
    for (const at of pixels) {
      const across = (at % ink.width) - x + 1;
      if (across >= cut.width - 1) continue;
      const place = (Math.floor(at / ink.width) - y + 1) * cut.width + across;
      for (const step of [-1, 0, 1]) {
        cut.data[place + step] = ink.data[at + step]!;
        cut.data[place + step * cut.width] = ink.data[at + step * ink.width]!;
      }
    }
  }
  return intoStrip(cut);
}

/** The light figures inside a badge of any shape, without the paper around it. */
export function stripOfBadge(grey: Plane, badge: Mark): Plane | null {
  const ground = quantile(
    Array.from(badge.pixels, (at) => grey.data[at]!),
    0.6,
  );
  const cut = emptyPlane(badge.w, badge.h);
  cut.data.forEach((_, at) => {
    const value = valueAt(
      grey,
      badge.x + (at % badge.w),
      badge.y + at / badge.w,
    );
    cut.data[at] = Math.max(0, value - ground);
  });
  const figures = findMarks(cut, 0.45 * (255 - ground)).filter(
    (mark) =>
      mark.x > 1 &&
      mark.y > 1 &&
      right(mark) < badge.w - 1 &&
      bottom(mark) < badge.h - 1 &&
      mark.h > 0.3 * badge.h,
  );
  return figures.length ? stripOfMarks(cut, figures) : null;
}
