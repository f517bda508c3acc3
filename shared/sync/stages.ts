import { mockKinds } from "@/shared/mocks/records";
import { studyKinds } from "@/shared/study/records";
import { kinds } from "@/shared/sync/kinds";
import { z } from "@/shared/zod";

/** A new device fetches an account in this order: what the plan needs, the notebooks' lists, then ink. */
export const stageSchema = z.enum(["plan", "lists", "ink"]);
export type Stage = z.infer<typeof stageSchema>;

function stageOf(kind: string): Stage {
  if (kind in studyKinds || kind in mockKinds) return "plan";
  return kind === "inkBatch" ? "ink" : "lists";
}

export function kindsOf(stage: Stage): string[] {
  return Object.keys(kinds).filter((kind) => stageOf(kind) === stage);
}

export function stageAfter(stage: Stage): Stage | undefined {
  return stageSchema.options[stageSchema.options.indexOf(stage) + 1];
}
