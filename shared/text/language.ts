import { z } from "@/shared/zod";

export const languageSchema = z.enum(["tr", "en"]);
export type Language = z.infer<typeof languageSchema>;
