import { z } from "@/shared/zod";

export const mentorStateSchema = z.object({
  status: z.enum(["downloading", "loading", "ready", "unavailable"]),
  /** From 0 to 1, while downloading. */
  progress: z.number().nullable(),
  model: z.string().nullable(),
  /** Whether the model reads images; null until known. */
  vision: z.boolean().nullable(),
});
export type MentorState = z.infer<typeof mentorStateSchema>;
