import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { httpUrlSetting } from "@/server/settings";
import { emailSchema } from "@/shared/auth/credentials";

const list = z
  .string()
  .transform((text) => text.split(",").map((item) => item.trim()));

/** A path, read at start so that a missing or wrong file is named then. */
function fileSetting<Content>(
  expected: string,
  parse: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`cannot read ${expected} from that path`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: httpUrlSetting,
});
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

export const billingSettings = z
  .object({
    MEMBERSHIP_SECRET: z
      .string()
      .regex(
        /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
        "expected whsec_ and at least 24 random bytes in base64",
      )
      .optional(),
    STORE_PRODUCT: z.string().optional(),
    STORE_APP_ID: z.string().default("app.sorudas"),
    STORE_TESTERS: list.pipe(z.array(emailSchema)).default([]),
    APPLE_APP_ID: z.coerce
      .number("expected the app's numeric Apple ID")
      .int()
      .optional(),
    APPLE_ROOT_CERTS: list
      .pipe(
        z.array(
          fileSetting(
            "a certificate",
            (bytes) => new X509Certificate(bytes).raw,
          ),
        ),
      )
      .optional(),
    APPLE_REVOCATION_CHECKS: z.stringbool().default(true),
    GOOGLE_SERVICE_ACCOUNT: fileSetting(
      "a service account's JSON key",
      (bytes) => serviceAccountSchema.parse(JSON.parse(bytes.toString())),
    ).optional(),
    GOOGLE_PLAY_URL: httpUrlSetting.default(
      "https://androidpublisher.googleapis.com",
    ),
  })
  .superRefine((settings, context) => {
    const needs = [
      ["APPLE_APP_ID", "APPLE_ROOT_CERTS"],
      ["APPLE_ROOT_CERTS", "APPLE_APP_ID"],
      ["APPLE_APP_ID", "STORE_PRODUCT"],
      ["GOOGLE_SERVICE_ACCOUNT", "STORE_PRODUCT"],
    ] as const;
    for (const [given, needed] of needs) {
      if (settings[given] && !settings[needed]) {
        context.addIssue({
          code: "custom",
          path: [needed],
          message: `needed with ${given}`,
        });
      }
    }
  });
export type BillingSettings = z.output<typeof billingSettings>;
