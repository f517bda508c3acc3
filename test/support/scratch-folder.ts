import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

/** A folder with these files, removed after the file's tests. Call it outside a test. */
export function scratchFolder(
  files: Record<string, string | Buffer> = {},
): string {
  const folder = mkdtempSync(join(tmpdir(), "sorudas-test-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(folder, name), content);
  return folder;
}
