import { z } from "zod";
import { mockKinds } from "@/shared/mocks/records";
import { studyKinds } from "@/shared/study/records";

/** A new device fetches an account in this order: what the plan needs, the notebooks' lists, then ink. */
export const stageSchema = z.enum(["plan", "lists", "ink"]);
export type Stage = z.infer<typeof stageSchema>;

export function stageOf(kind: string): Stage {
  if (kind in studyKinds || kind in mockKinds) return "plan";
  return kind === "inkBatch" ? "ink" : "lists";
}

export function stageAfter(stage: Stage): Stage | undefined {
  return stageSchema.options[stageSchema.options.indexOf(stage) + 1];
}
