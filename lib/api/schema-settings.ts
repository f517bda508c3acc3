import { z } from "zod";

// The web app's content security policy forbids the `eval` that zod would otherwise try.
z.config({ jitless: true });
