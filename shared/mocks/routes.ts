import type { Route } from "@/shared/api/route";
import { recordIdSchema } from "@/shared/sync/envelope";
import { languageSchema } from "@/shared/text/language";
import { z } from "@/shared/zod";

export const analysisSchema = z.object({
  analysisStatus: z.enum(["none", "pending", "done", "failed"]),
  analysisText: z.string().nullable(),
  /** The error code behind `failed`. */
  analysisFailure: z.string().nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;

const params = z.object({ mockId: recordIdSchema });

export const mockRoutes = {
  analyse: {
    method: "POST",
    path: "/analysis/:mockId",
    summary:
      "Start the mentor's advice on a mock exam, unless it is already written or under way",
    access: "premium",
    params,
    query: z.object({ language: languageSchema.default("tr") }),
    reply: analysisSchema,
  },
  analysis: {
    method: "GET",
    path: "/analysis/:mockId",
    summary: "The advice on a mock exam, as it stands",
    access: "premium",
    params,
    reply: analysisSchema,
  },
} satisfies Record<string, Route>;
