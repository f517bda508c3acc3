import sharp, { type Sharp } from "sharp";
import { type Jpeg, toJpeg } from "@/server/files/image";
import { type PdfPage, withPdf } from "@/server/files/pdf";
import { readTextLayer } from "@/server/files/pdf-text";
import type { PrintedWord } from "@/shared/pages/findings";

/** About 190 dots an inch on A4. */
const PAGE_SIDE = 2200;
const WHITE = 0xffffffff;
/** FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER: with annotations, as RGBA. */
const RENDER_FLAGS = 0x01 | 0x10;

export function drawPage(
  { engine, handle }: PdfPage,
  longSide = PAGE_SIDE,
): Sharp {
  const across = engine.FPDF_GetPageWidthF(handle);
  const down = engine.FPDF_GetPageHeightF(handle);
  const scale = longSide / Math.max(across, down);
  const width = Math.round(across * scale) || 1;
  const height = Math.round(down * scale) || 1;

  const bitmap = engine.FPDFBitmap_Create(width, height, 1);
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  engine.FPDF_RenderPageBitmap(
    bitmap,
    handle,
    0,
    0,
    width,
    height,
    0,
    RENDER_FLAGS,
  );
  const start = engine.FPDFBitmap_GetBuffer(bitmap);
  const pixels = engine.pdfium.HEAPU8.slice(start, start + width * height * 4);
  engine.FPDFBitmap_Destroy(bitmap);
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export function renderPdfPage(input: {
  content: Uint8Array;
  page: number;
}): Promise<Jpeg & { words: PrintedWord[] }> {
  return withPdf(input.content, async ({ withPage }) => {
    const { words } = withPage(input.page, readTextLayer);
    return { ...(await toJpeg(withPage(input.page, drawPage))), words };
  });
}
