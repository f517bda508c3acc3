import sharp, { type Sharp } from "sharp";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";

// Each image is seen once, and the worker pools already spread the work over the cores.
sharp.cache(false);
sharp.concurrency(1);

export interface Jpeg {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

function checkPixels(size: { width: number; height: number }): void {
  if (size.width * size.height > fileLimits.imagePixels) {
    throw fileError("image_too_large");
  }
}

/** Opens a photo upright. Its size is checked from the header, before any pixel is decoded. */
export async function openPhoto(bytes: Uint8Array): Promise<Sharp> {
  const image = sharp(bytes, {
    autoOrient: true,
    failOn: "error",
    limitInputPixels: false,
  });
  const header = await image.metadata();
  checkPixels(header);
  if (header.compression !== "hevc") return image;

  // Prebuilt sharp reads a HEIC file's header but not its pixels.
  const { default: decodeHeic } = await import("heic-decode");
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export function shrink(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, {
    fit: "inside",
    withoutEnlargement: true,
  });
}

/** An opaque JPEG of at most `longSide` pixels. Sharp writes no metadata unless asked to. */
export async function toJpeg(
  image: Sharp,
  longSide = fileLimits.storedSide,
): Promise<Jpeg> {
  const { data, info } = await shrink(image, longSide)
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}
