import type { Box } from "@/shared/geometry/box";

export type PhotoSource = "camera" | "gallery";
export type MediaSource = PhotoSource | "pdf";

export interface Size {
  width: number;
  height: number;
}

/** Upright, shrunk and without metadata. */
export interface PickedImage extends Size {
  kind: "image";
  uri: string;
  type: "image/jpeg" | "image/png";
}

export interface PickedPdf {
  kind: "pdf";
  uri: string;
  type: "application/pdf";
  name: string;
  size: number;
}

export type PickedMedia = PickedImage | PickedPdf;

/** About 190 dpi on an A4 page, at which exponents still read. */
export const PHOTO_SIDE = 2200;
export const CROP_SIDE = 1300;
export const JPEG_QUALITY = 0.8;

/** Never enlarges. */
export function shrinkTo(side: number, { width, height }: Size): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A box in fractions as whole pixels that lie inside the image, which native croppers insist on. */
export function toPixels(box: Box, { width, height }: Size): Box {
  const [x, w] = pixelSpan(box.x, box.w, width);
  const [y, h] = pixelSpan(box.y, box.h, height);
  return { x, y, w, h };
}

function pixelSpan(
  from: number,
  length: number,
  pixels: number,
): [number, number] {
  const start = Math.min(pixels - 1, Math.max(0, Math.round(from * pixels)));
  const end = Math.min(pixels, Math.round((from + length) * pixels));
  return [start, Math.max(1, end - start)];
}
