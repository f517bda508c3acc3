import sharp, { type Sharp } from "sharp";
import { inkOf } from "@/server/pages/pixels/ink";
import { evenLight, hasWhitePaper } from "@/server/pages/pixels/light";
import { greyOf, type Picture } from "@/server/pages/pixels/plane";
import { type Flatten, flatteningOf } from "@/server/pages/straighten/flatten";
import { warp, type Warped } from "@/server/pages/straighten/warp";

/** Takes back the softness that the lens and the warp have added. */
const SHARPEN = {
  width: 3,
  height: 3,
  kernel: [-1, -2, -1, -2, 20, -2, -1, -2, -1],
};
/** How far below white the print should be, and the most that contrast is raised to get it there. */
const PRINT_DEPTH = 170;
const MOST_CONTRAST = 1.7;

export function sharpOf({ rgb, width, height }: Picture): Sharp {
  return sharp(rgb, { raw: { width, height, channels: 3 } });
}

export async function pictureOf(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    rgb: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

/**
 * The photo flat and evenly lit; then, if asked again, the same upside down, since
 * lines of text do not tell which way is up. Nothing for an image that needs neither.
 */
export async function* straightViews(photo: Picture): AsyncGenerator<Warped> {
  const isScan = hasWhitePaper(photo);
  const lit = isScan ? photo : evenLight(photo);
  const ink = inkOf(greyOf(lit));
  const flatten = flatteningOf(photo, ink, isScan);
  if (!flatten) return;

  const overturn: Flatten = (point) => {
    const { x, y } = flatten(point);
    return { x: -x, y: -y };
  };
  const contrast = Math.min(
    Math.max(PRINT_DEPTH / ink.strength, 1),
    MOST_CONTRAST,
  );
  for (const map of [flatten, overturn]) {
    const view = warp(lit, map);
    const crisp = sharpOf(view.picture)
      .convolve(SHARPEN)
      .linear(contrast, 255 * (1 - contrast));
    yield { ...view, picture: await pictureOf(crisp) };
  }
}
