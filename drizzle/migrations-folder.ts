import { fileURLToPath } from "node:url";

/** The build copies the folder next to the server bundle, so this holds there too. */
export const migrationsFolder = fileURLToPath(
  new URL("migrations", import.meta.url),
);
