import { AppError } from "@/shared/api/error";
import { mistakeKinds } from "@/shared/mistakes/records";
import { mockKinds } from "@/shared/mocks/records";
import { notebookKinds } from "@/shared/notebook/records";
import { studyKinds } from "@/shared/study/records";
import { recordIdSchema, syncLimits } from "@/shared/sync/envelope";
import { z } from "@/shared/zod";

export const kinds = {
  ...studyKinds,
  ...mockKinds,
  ...notebookKinds,
  ...mistakeKinds,
};

export type Kind = keyof typeof kinds;
export type KindSchema = (typeof kinds)[Kind];
export type Fields<K extends Kind> = z.output<(typeof kinds)[K]>;
/** As `Fields`, but a field that has a default may be left out. */
export type NewFields<K extends Kind> = z.input<(typeof kinds)[K]>;
export type Stored<K extends Kind> = Fields<K> & {
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
};

export function isKind(name: string): name is Kind {
  return Object.hasOwn(kinds, name);
}

/** Returns the fields as they are stored: defaults filled in, unknown ones dropped. */
export function checkFields(
  kind: string,
  fields: unknown,
  compile = (schema: KindSchema): KindSchema => schema,
): Record<string, unknown> {
  if (!isKind(kind)) {
    throw new AppError(400, "unknown_kind", `There is no kind "${kind}".`);
  }
  const result = compile(kinds[kind]).safeParse(fields);
  if (!result.success) {
    const problems = z.prettifyError(result.error);
    throw new AppError(400, "invalid_input", `Invalid ${kind}: ${problems}`);
  }
  if (JSON.stringify(result.data).length > syncLimits.recordLength) {
    throw new AppError(413, "too_large", `The ${kind} is over 256 kB.`);
  }
  return result.data;
}

export function checkId(id: string): string {
  if (recordIdSchema.safeParse(id).success) return id;
  throw new AppError(400, "invalid_input", `Invalid record id "${id}".`);
}
