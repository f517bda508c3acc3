import { z } from "zod";
import { httpUrlSetting } from "@/server/settings";

export const mentorSettingsSchema = z.object({
  MENTOR_URL: httpUrlSetting
    .refine((url) => url.endsWith("/v1"), "expected a URL that ends in /v1")
    .optional(),
  MENTOR_API_KEY: z.string().optional(),
  MENTOR_MODEL: z.string().optional(),
  MENTOR_MMPROJ: z.string().optional(),
  MENTOR_BIN: z.string().optional(),
  MENTOR_DIR: z.string().optional(),
  MENTOR_DOWNLOAD: z.stringbool("expected on or off").default(true),
  MENTOR_CONTEXT: z.coerce
    .number("expected a number of tokens")
    .int()
    .min(4096)
    .optional(),
  MENTOR_ANSWER_TOKENS: z.coerce
    .number("expected a number of tokens")
    .int()
    .min(16)
    .default(2560),
  MENTOR_TEMPERATURE: z.coerce
    .number("expected a number")
    .min(0)
    .max(2)
    .default(0.7),
  MENTOR_SLOTS: z.coerce.number("expected a number").int().min(1).optional(),
});
export type MentorSettings = z.output<typeof mentorSettingsSchema>;
