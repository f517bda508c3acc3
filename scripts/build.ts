import { rm } from "node:fs/promises";
import { bundleServer } from "@/scripts/build/server";
import { buildWeb } from "@/scripts/build/web";

await rm("dist", { recursive: true, force: true });
await bundleServer("dist/server");
await buildWeb({ outDir: "dist/web" });
console.log("Built dist/. Run it with: node dist/server/cli.js serve");
