import { program } from "commander";
import { standInTraces } from "@/scripts/build/stand-in-traces";

const folders = program
  .argument("<folders...>", "production builds, with their source maps")
  .parse().args;
const traces = folders.flatMap(standInTraces);
if (traces.length > 0)
  program.error(
    `Development code in a production build:\n${traces.join("\n")}`,
  );
console.log(`Nothing from dev/ in ${folders.join(", ")}.`);
