import { writeFile } from "node:fs/promises";
import { format } from "prettier";
import { openApiDocument } from "@/scripts/build/openapi";

await writeFile(
  "docs/openapi.json",
  await format(JSON.stringify(openApiDocument()), { parser: "json" }),
);
