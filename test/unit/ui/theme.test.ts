import { describe, expect, test } from "vitest";
import { palettes, tintOf } from "@/constants/theme";

const channels = (hex) =>
  hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) =>
  Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(Object.entries(palettes))("%s", (_, colors) => {
  test.each([
    "primary",
    "secondary",
    "success",
    "warning",
    "error",
    "muted",
    "sky",
    "teal",
    "rose",
    "orange",
    "plum",
  ])("%s text is readable on its own tint over a card", (tone) => {
    const tint = channels(tintOf(colors[tone]).backgroundColor);
    const ground = channels(colors.surface).map(
      (value, at) => value + (tint[at] - value) * tint[3],
    );
    expect(contrast(channels(colors[tone]), ground)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
