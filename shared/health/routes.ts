import type { Route } from "@/shared/api/route";
import { z } from "@/shared/zod";

export const healthRoutes = {
  health: {
    method: "GET",
    path: "/health",
    summary:
      "200 while the server and its database answer, with the mentor's state",
    access: "anyone",
    reply: z.looseObject({ status: z.literal("ok") }),
  },
} satisfies Record<string, Route>;
