import { median, quantile } from "@/server/pages/numbers";
import {
  brightestByCell,
  emptyPlane,
  type Picture,
  type Plane,
  stretch,
  withoutThinDark,
} from "@/server/pages/pixels/plane";

/** A prime, so that the sampled pixels do not line up in columns. */
const SAMPLE_STEP = 211;
/** Paper is a little darker than its brightest grain, and should still come out white. */
const WHITE = 255 * 1.085;
/** Anything darker than this share of the best-lit paper is a picture or the table, not a shadow. */
const DEEPEST_SHADOW = 0.3;

function samplesOf({ width, height }: Picture): number[] {
  return Array.from(
    { length: Math.ceil((width * height) / SAMPLE_STEP) },
    (_, at) => at * SAMPLE_STEP,
  );
}

/** A screenshot, a scan or a PDF's page. No camera makes this much of a picture pure white. */
export function hasWhitePaper(picture: Picture): boolean {
  const darkestChannels = samplesOf(picture).map((at) =>
    Math.min(...picture.rgb.subarray(3 * at, 3 * at + 3)),
  );
  return quantile(darkestChannels, 0.6) >= 251;
}

/** By its brightest channel a coloured figure is nearly as bright as paper, so it is not taken for a shadow. */
function brightnessOf({ rgb, width, height }: Picture): Plane {
  const plane = emptyPlane(width, height);
  for (let at = 0; at < plane.data.length; at++) {
    plane.data[at] = Math.max(rgb[3 * at]!, rgb[3 * at + 1]!, rgb[3 * at + 2]!);
  }
  return plane;
}

/** How bright bare paper would be at each pixel. */
function lightOn(brightness: Plane): Plane {
  const { width, height } = brightness;
  const cells = brightestByCell(
    brightness,
    Math.ceil(Math.max(width, height) / 280),
  );
  const broad = withoutThinDark(cells, 12);
  const close = withoutThinDark(cells, 4);
  // The close estimate follows a shadow's edge, but left alone it would wipe out a figure's grey shading.
  const data = close.data.map((level, at) =>
    Math.max(level, 0.9 * broad.data[at]!),
  );
  return stretch({ ...close, data }, width, height);
}

/** Divides out shadows and the lamp's colour, so that paper is white everywhere. */
export function evenLight(picture: Picture): Picture {
  const { rgb } = picture;
  const brightness = brightnessOf(picture);
  const light = lightOn(brightness).data;
  const samples = samplesOf(picture);
  const bestLit = quantile(
    samples.map((at) => light[at]!),
    0.9,
  );
  const paper = samples.filter((at) => brightness.data[at]! > 0.75 * bestLit);

  const even = new Uint8ClampedArray(rgb.length);
  for (const channel of [0, 1, 2]) {
    const tint = median(
      paper.map((at) => rgb[3 * at + channel]! / brightness.data[at]!),
    );
    const gains = Float32Array.from(
      { length: 256 },
      (_, level) => WHITE / (tint * Math.max(level, DEEPEST_SHADOW * bestLit)),
    );
    for (let at = 0; at < light.length; at++) {
      even[3 * at + channel] = rgb[3 * at + channel]! * gains[light[at]!]!;
    }
  }
  return { ...picture, rgb: new Uint8Array(even.buffer) };
}
