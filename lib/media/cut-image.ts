import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { photoFailure } from "@/lib/media/file-format";
import {
  CROP_SIDE,
  JPEG_QUALITY,
  type PickedImage,
  shrinkTo,
  toPixels,
} from "@/lib/media/media";
import { readFormat } from "@/lib/media/read-format";
import { fileLimits } from "@/shared/files/routes";
import type { Box } from "@/shared/geometry/box";

/** Cuts a box, in fractions, out of a local image, and shrinks it to `side` pixels at most. */
export async function cutImage(
  { uri }: { uri: string },
  box: Box,
  side = CROP_SIDE,
): Promise<PickedImage> {
  const format = readFormat(uri);
  // expo-image shrinks while it decodes. At full size, 48 MP would take 190 MB.
  const source = await Image.loadAsync(uri, {
    maxWidth: fileLimits.storedSide,
    maxHeight: fileLimits.storedSide,
  }).catch((cause: unknown) => {
    throw photoFailure(format, cause);
  });
  const context = ImageManipulator.manipulate(source);
  const held: { release(): void }[] = [source, context];
  try {
    // Only the manipulator's sizes are in pixels on both platforms.
    const upright = await context.renderAsync();
    held.push(upright);
    const { x, y, w: width, h: height } = toPixels(box, upright);
    const cut = await context
      .crop({ originX: x, originY: y, width, height })
      .resize(shrinkTo(side, { width, height }))
      .renderAsync();
    held.push(cut);
    // Android's JPEG encoder turns transparency black. A PNG shows on paper, and the server flattens it.
    const asPng = format === "graphic";
    const saved = await cut.saveAsync({
      format: asPng ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return {
      kind: "image",
      type: asPng ? "image/png" : "image/jpeg",
      uri: saved.uri,
      width: saved.width,
      height: saved.height,
    };
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}
