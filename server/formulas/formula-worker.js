// Only for running from source: the build puts typeset.ts, bundled, in this file's place.
import { register } from "tsx/esm/api";

register();

export default (await import("./typeset.ts")).default;
