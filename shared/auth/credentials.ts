import { z } from "@/shared/zod";

/** A Turkish keyboard or locale turns i into İ and I into ı; all four mean the same address. */
function tidyEmail(typed: string): string {
  return typed
    .trim()
    .toLowerCase()
    .replace(/i\u0307|ı/g, "i");
}

// Messages are error codes, which the app translates.
export const emailSchema = z
  .string()
  .transform(tidyEmail)
  .pipe(z.email("email_invalid").max(254, "email_invalid"));

export const newPasswordSchema = z
  .string()
  .min(8, "password_short")
  .max(256, "password_long");

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "password_missing").max(256, "password_long"),
});

export const repeatedPasswordSchema = z
  .object({ password: newPasswordSchema, repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    error: "password_mismatch",
    path: ["repeated"],
  });
