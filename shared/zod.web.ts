import { z } from "zod";

// The web app's content security policy forbids the `eval` that Zod would otherwise try.
z.config({ jitless: true });

export { z };
