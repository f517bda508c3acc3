import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import { fileError } from "@/shared/files/errors";

export type Pdfium = WrappedPdfiumModule & { pdfium: { HEAPU8: Uint8Array } };

export interface PdfPage {
  engine: Pdfium;
  handle: number;
}

export interface Pdf {
  pages: number;
  withPage<Result>(page: number, read: (page: PdfPage) => Result): Result;
}

/** FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY. */
const LOCKED = [4, 5];

let starting: Promise<Pdfium> | undefined;

async function startPdfium(): Promise<Pdfium> {
  const wasm = createRequire(import.meta.url).resolve(
    "@embedpdf/pdfium/pdfium.wasm",
  );
  const engine = await init({ wasmBinary: await readFile(wasm) });
  engine.PDFiumExt_Init();
  return engine as Pdfium;
}

function describe(engine: Pdfium, document: number): Pdf {
  const pages = engine.FPDF_GetPageCount(document);
  if (pages < 1) throw fileError("pdf_broken");
  return {
    pages,
    withPage(page, read) {
      const handle = engine.FPDF_LoadPage(document, page - 1);
      if (!handle) throw fileError("pdf_broken");
      try {
        return read({ engine, handle });
      } finally {
        engine.FPDF_ClosePage(handle);
      }
    },
  };
}

async function readDocument<Result>(
  engine: Pdfium,
  bytes: Uint8Array,
  read: (pdf: Pdf) => Result | Promise<Result>,
): Promise<Result> {
  const { malloc, free } = engine.pdfium.wasmExports;
  const pointer = malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, pointer);
  const document = engine.FPDF_LoadMemDocument(pointer, bytes.length, "");
  try {
    if (document) return await read(describe(engine, document));
    const isLocked = LOCKED.includes(engine.FPDF_GetLastError());
    throw fileError(isLocked ? "pdf_locked" : "pdf_broken");
  } finally {
    if (document) engine.FPDF_CloseDocument(document);
    free(pointer);
  }
}

/** Opens a PDF for as long as `read` runs. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (pdf: Pdf) => Result | Promise<Result>,
): Promise<Result> {
  const engine = await (starting ??= startPdfium());
  try {
    return await readDocument(engine, bytes, read);
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    // A crash leaves the engine's memory in an unknown state: the next file gets a new one.
    starting = undefined;
    throw fileError("pdf_broken", error);
  }
}
