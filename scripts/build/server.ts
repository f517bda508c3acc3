import { chmod, cp } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

/** Packages stay outside the bundle: several find their WebAssembly beside their own files. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      cli: "server/cli.ts",
      worker: "server/files/jobs.ts",
      "formula-worker": "server/formulas/typeset.ts",
      "reply-worker": "server/mentor/model/read-replies.ts",
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: "node",
    target: "node20",
    format: "esm",
    packages: "external",
    charset: "utf8",
    sourcemap: true,
    sourcesContent: false,
    logLevel: "warning",
  });
  await cp("drizzle/migrations", join(outdir, "migrations"), {
    recursive: true,
  });
  await chmod(join(outdir, "cli.js"), 0o755);
}
