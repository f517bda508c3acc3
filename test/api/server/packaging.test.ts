import { readFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { afterAll, expect, test } from "vitest";
import manifest from "@/package.json" with { type: "json" };
import { filesUnder } from "@/scripts/build/files";
import { standInTraces } from "@/scripts/build/stand-in-traces";
import { buildCommandLine } from "@/test/support/command-line";

const { folder, remove } = await buildCommandLine();
afterAll(remove);
const bundle = join(folder, "server");

test("an operator installs what the server uses, and nothing else", () => {
  const code = filesUnder(bundle)
    .filter((file) => file.endsWith(".js"))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const packageImport =
    /(?:^import |^(?:import .*|\}) from |\bimport\(|\.resolve\(\s*)"((?:@[\w.-]+\/)?[\w-][\w.-]*)["/]/gm;
  const used = new Set(
    [...code.matchAll(packageImport)].map(([, name]) => name),
  );
  expect(Object.keys(manifest.dependencies).sort()).toEqual([...used].sort());
});

test("the server bundle holds nothing from dev/", () => {
  expect(standInTraces(bundle)).toEqual([]);
});

test("the bundle check notices a stand-in", async () => {
  const outdir = join(folder, "with-stand-in");
  await build({
    entryPoints: ["dev/store/routes.ts"],
    outdir,
    sourcemap: true,
  });
  expect(standInTraces(outdir)).toEqual([
    "../../../dev/store/routes.ts",
    join(outdir, "routes.js"),
  ]);
});
