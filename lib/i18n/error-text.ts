import { i18n } from "@/lib/i18n/i18n";
import { errorCode } from "@/shared/api/error";

/** The text for an error or an error code, from whichever feature's locale file has `errors.<code>`. */
export function errorText(error: unknown): string {
  const translate = i18n.t as (keys: string[], options: object) => string;
  return translate([`errors.${errorCode(error)}`, "errors.internal"], {
    ns: i18n.options.ns,
  });
}
