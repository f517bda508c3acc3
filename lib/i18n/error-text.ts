import { i18n } from "@/lib/i18n/i18n";
import { AppError } from "@/shared/api/error";

/** The text for an error or an error code, from whichever feature's locale file has `errors.<code>`. */
export function errorText(error: unknown): string {
  const code =
    error instanceof AppError
      ? error.code
      : typeof error === "string"
        ? error
        : "internal";
  const translate = i18n.t as (keys: string[], options: object) => string;
  return translate([`errors.${code}`, "errors.internal"], {
    ns: i18n.options.ns,
  });
}
