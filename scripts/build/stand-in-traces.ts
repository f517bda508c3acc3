import { readFileSync } from "node:fs";
import { filesUnder } from "@/scripts/build/files";

/** Metro names a source from the project's root, and esbuild from the bundle. */
const developmentSource = /^(\.\.\/|\/)*(dev|test|bench)\//;
const standInRoute = /\/dev\/(store|mailbox)/;

/** What a production build holds from dev/, by its source maps and by the stand-ins' routes. */
export function standInTraces(folder: string): string[] {
  const files = filesUnder(folder);
  const sources: string[] = files
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(file, "utf8")).sources);
  if (sources.length === 0)
    throw new Error(
      `${folder} has no source maps. Export it with --source-maps.`,
    );

  return [
    ...sources.filter((source) => developmentSource.test(source)),
    ...files.filter(
      (file) =>
        /\.(js|hbc)$/.test(file) &&
        standInRoute.test(readFileSync(file, "latin1")),
    ),
  ];
}
