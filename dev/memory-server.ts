import { openMemoryDatabase } from "@/dev/memory-database";
import { startWithStandIns } from "@/dev/stand-in-server";
import type { RunningServer, ServerOptions } from "@/server/server";

/** The same routes on a database that is gone when the server stops. */
export async function startInMemory(
  options: ServerOptions,
): Promise<RunningServer> {
  return startWithStandIns({
    ...options,
    env: {
      MENTOR_DOWNLOAD: "off",
      ...options.env,
      DATA_DIR: ".cache/memory-server",
      DATABASE_URL: undefined,
    },
    database: await openMemoryDatabase(),
  });
}
