import { fileIdSchema } from "@/shared/files/routes";

const NAMES_A_FILE = /^(fileId|imagePath)$|FileId$/;

/** The files that a record names, at any depth. */
export function fileIdsIn(fields: unknown): string[] {
  const ids = new Set<string>();
  const visit = (value: unknown): void => {
    if (typeof value !== "object" || value === null) return;
    if (Array.isArray(value)) return value.forEach(visit);
    for (const [name, inner] of Object.entries(value)) {
      if (typeof inner !== "string") visit(inner);
      else if (NAMES_A_FILE.test(name)) ids.add(inner);
    }
  };
  visit(fields);
  return [...ids].filter((id) => fileIdSchema.safeParse(id).success);
}
