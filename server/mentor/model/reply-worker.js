// Only for running from source: the build puts read-replies.ts, bundled, in this file's place.
import { register } from "tsx/esm/api";

register();

await import("./read-replies.ts");
