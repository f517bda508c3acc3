import { loadAsync } from "expo-font";
import { inkColors, onPaper, textFonts } from "@/constants/notebook";
import type { FileSource } from "@/lib/files/types";
import { paintOnPaper } from "@/lib/media/browser-canvas";
import { inkCropSize } from "@/lib/mistakes/ink-crop";
import type { PageInk } from "@/lib/notebook/read-page";
import type { Box } from "@/shared/geometry/box";
import { boxesMeet } from "@/shared/notebook/geometry";
import { inkPaths } from "@/shared/notebook/ink-path";
import { LINE_HEIGHT, textLines } from "@/shared/notebook/text-layout";

export async function cutInk(
  { strokes, textBoxes }: PageInk,
  box: Box,
): Promise<FileSource> {
  // Offline, text is cut in the system's font, as the page shows it then.
  await Promise.allSettled(
    textBoxes.map(({ font }) =>
      loadAsync(textFonts[font].family, textFonts[font].file),
    ),
  );
  const size = inkCropSize(box);
  return paintOnPaper(size, (context) => {
    context.scale(size.width / box.w, size.height / box.h);
    context.translate(-box.x, -box.y);
    context.lineCap = context.lineJoin = "round";
    for (const { d, color, width } of inkPaths(
      strokes.filter(({ bounds }) => boxesMeet(bounds, box)),
    )) {
      context.strokeStyle = inkColors[color];
      context.lineWidth = width;
      context.stroke(new Path2D(d));
    }
    context.fillStyle = onPaper.ink;
    for (const textBox of textBoxes) {
      const { x, y, font, fontSize } = textBox;
      context.font = `${fontSize}px "${textFonts[font].family}", sans-serif`;
      textLines(textBox).forEach((line, index) =>
        context.fillText(line, x, y + (1 + index * LINE_HEIGHT) * fontSize),
      );
    }
  });
}
