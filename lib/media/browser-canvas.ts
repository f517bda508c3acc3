import { JPEG_QUALITY, type PickedImage, type Size } from "@/lib/media/media";

/** Draws on white paper and gives the result as a JPEG. */
export async function paintOnPaper(
  size: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<PickedImage> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("The browser gave no canvas to draw on.");
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  draw(context);
  const type = "image/jpeg";
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return { kind: "image", type, uri: URL.createObjectURL(blob), ...size };
}
