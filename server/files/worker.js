// A worker thread cannot load TypeScript by itself. The build replaces this file with jobs.ts, bundled.
import { register } from "tsx/esm/api";

register();

export default (await import("./jobs.ts")).default;
