import { paintOnPaper } from "@/lib/media/browser-canvas";
import {
  CROP_SIDE,
  type PickedImage,
  shrinkTo,
  toPixels,
} from "@/lib/media/media";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";
import type { Box } from "@/shared/geometry/box";

export async function cutImage(
  { uri }: { uri: string },
  box: Box,
  side = CROP_SIDE,
): Promise<PickedImage> {
  const image = await loadImage(uri);
  if (image.width * image.height > fileLimits.imagePixels) {
    throw fileError("image_too_large");
  }
  // From a blob, the browser decodes off the main thread.
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { x, y, w, h } = toPixels(box, bitmap);
  const size = shrinkTo(side, { width: w, height: h });
  return paintOnPaper(size, (context) => {
    // Down to half size the quick filter skips no pixel, and is several times as fast.
    context.imageSmoothingQuality = 2 * size.width >= w ? "low" : "medium";
    context.drawImage(bitmap, x, y, w, h, 0, 0, size.width, size.height);
    bitmap.close();
  });
}

/** Reads the size from the header; no pixel is decoded yet. */
function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () =>
      reject(new Error("The browser cannot open this image."));
    image.src = uri;
  });
}
