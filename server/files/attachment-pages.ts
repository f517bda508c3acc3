import sharp, { type Region, type Sharp } from "sharp";
import { toJpeg } from "@/server/files/image";
import { withPdf } from "@/server/files/pdf";
import { drawPage } from "@/server/files/pdf-page";
import { readTextLayer } from "@/server/files/pdf-text";
import { textWithin } from "@/server/files/words";
import type { FileType } from "@/shared/files/routes";
import { type Box, padBox } from "@/shared/geometry/box";

const BOX_MARGIN = 0.01;

export interface AttachmentView {
  /** Only this page of a PDF, counted from 1. */
  page?: number;
  /** Only this part of the page, in fractions. */
  box?: Box;
  /** Parts of a photo to paint white, in fractions. */
  covers?: Box[];
  /** The most pixels on an image's long side. */
  longSide?: number;
}

export interface AttachmentPage<Bytes = Buffer> {
  jpeg: Bytes;
  width: number;
  height: number;
  /** From a PDF's text layer; empty for a photo or a scan. */
  text: string;
}

function pixelSpan(
  start: number,
  length: number,
  size: number,
): [number, number] {
  const first = Math.min(Math.max(Math.floor(start * size), 0), size - 1);
  const end = Math.min(Math.ceil((start + length) * size), size);
  return [first, Math.max(end - first, 1)];
}

function regionOf(
  { x, y, w, h }: Box,
  size: { width: number; height: number },
): Region {
  const [left, width] = pixelSpan(x, w, size.width);
  const [top, height] = pixelSpan(y, h, size.height);
  return { left, top, width, height };
}

async function cut(image: Sharp, box?: Box): Promise<Sharp> {
  if (!box) return image;
  const size = await image.metadata();
  return image.extract(regionOf(padBox(box, BOX_MARGIN), size));
}

async function paintOver(image: Sharp, covers: Box[]): Promise<Sharp> {
  if (covers.length === 0) return image;
  const size = await image.metadata();
  const raw = { width: size.width, height: size.height, channels: 3 } as const;
  const pixels = await image
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  for (const cover of covers) {
    const { left, top, width, height } = regionOf(cover, size);
    for (let row = top; row < top + height; row++) {
      const start = (row * raw.width + left) * raw.channels;
      pixels.fill(255, start, start + width * raw.channels);
    }
  }
  return sharp(pixels, { raw });
}

export async function attachmentPages({
  type,
  content,
  page,
  box,
  covers = [],
  longSide,
}: AttachmentView & { type: FileType; content: Uint8Array }): Promise<
  AttachmentPage<Uint8Array>[]
> {
  if (type === "image") {
    const image = await cut(await paintOver(sharp(content), covers), box);
    return [{ ...(await toJpeg(image, longSide)), text: "" }];
  }
  return withPdf(content, async ({ pages, withPage }) => {
    const views = [];
    for (let number = page ?? 1; number <= (page ?? pages); number++) {
      const { text, words } = withPage(number, readTextLayer);
      const image = await cut(withPage(number, drawPage), box);
      views.push({
        ...(await toJpeg(image, longSide)),
        text: box ? textWithin(words, box) : text,
      });
    }
    return views;
  });
}
