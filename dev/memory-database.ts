import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import manifest from "@/package.json" with { type: "json" };
import type { OpenDatabase } from "@/server/database/database";
import { migratePglite } from "@/server/database/embedded";

const snapshot = resolve(
  `.cache/pglite-${manifest.dependencies["@electric-sql/pglite"]}.tar`,
);

/** Creating a cluster takes seconds, so an empty one is kept and copied. */
async function emptyCluster(): Promise<Blob> {
  if (!existsSync(snapshot)) {
    const engine = await PGlite.create();
    const dump = await engine.dumpDataDir("none");
    await engine.close();
    const partial = `${snapshot}.${randomUUID()}`;
    await mkdir(dirname(snapshot), { recursive: true });
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, snapshot);
  }
  return new Blob([await readFile(snapshot)]);
}

/** `dump` is SQL to load before migrating. */
export async function openMemoryDatabase(dump?: string): Promise<OpenDatabase> {
  const engine = await PGlite.create({ loadDataDir: await emptyCluster() });
  if (dump) await engine.exec(dump);
  return migratePglite(engine);
}
