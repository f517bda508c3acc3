import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesUnder } from "@/scripts/build/files";
import { exportWeb, type WebExport } from "@/scripts/export-web";

const compressible = /\.(js|css|html|json|svg|ttf|ico)$/;

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The web app as it is served: compressed once here, at the slowest and smallest setting. */
export async function buildWeb(options: WebExport): Promise<void> {
  await exportWeb(options);
  await Promise.all(
    filesUnder(options.outDir)
      .filter((file) => compressible.test(file))
      .map(precompress),
  );
}
