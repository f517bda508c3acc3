import { createRequire } from "node:module";
import { dirname } from "node:path";
import Tesseract from "tesseract.js";
import type { Plane } from "@/server/pages/pixels/plane";

export interface Recognized {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

let starting: Promise<Tesseract.Worker> | undefined;

async function startTesseract(): Promise<Tesseract.Worker> {
  const model = createRequire(import.meta.url).resolve(
    "@tesseract.js-data/tur/4.0.0_best_int/tur.traineddata.gz",
  );
  const engine = await Tesseract.createWorker("tur", Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(model),
    cacheMethod: "none",
  });
  // Left to find lines by itself, Tesseract skips a number that stands alone.
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
    debug_file: "/dev/null",
  });
  return engine;
}

/** Reads one line of dark text on white. */
export async function recognize({
  data,
  width,
  height,
}: Plane): Promise<Recognized> {
  const engine = await (starting ??= startTesseract());
  const greymap = Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n255\n`),
    data,
  ]);
  const { text, confidence } = (await engine.recognize(greymap)).data;
  return { text: text.trim(), confidence };
}
