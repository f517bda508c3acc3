import { z } from "@/shared/zod";

export const examTypeSchema = z.enum([
  "YKS",
  "LGS",
  "KPSS",
  "ALES",
  "DGS",
  "YDS",
]);
export type ExamType = z.infer<typeof examTypeSchema>;
