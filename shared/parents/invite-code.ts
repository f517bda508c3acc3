import { z } from "@/shared/zod";

/** Without I, O, 0 and 1, which are easily mistaken for each other. */
export const CODE_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const CODE_LENGTH = 6;
export const CODE_HOURS = 48;

export const inviteCodeSchema = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, "").toUpperCase())
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^[${CODE_LETTERS}]{${CODE_LENGTH}}$`),
        "code_malformed",
      ),
  );
