import type { KeyPrefix, Namespace, TFunction } from "i18next";
import { useFormat } from "@/hooks/ui/use-format";
import { i18n } from "@/lib/i18n/i18n";

// Shared by all components: react-i18next builds one for each, which slows a scrolling list.
const translators = new Map<string, unknown>();

type Translate = (key: string, values?: object) => unknown;

/** i18next resolves a key afresh at each call, and most text has no values to fill in. */
function remembering(translate: Translate): Translate {
  const texts: Record<string, unknown> = Object.create(null);
  return (key, values) =>
    values ? translate(key, values) : (texts[key] ??= translate(key));
}

/** The text of one or more locale files, in the student's language. */
export function useTranslation<
  const Files extends Namespace = "common",
  Prefix extends KeyPrefix<Files> = undefined,
>(
  files?: Files,
  { keyPrefix }: { keyPrefix?: Prefix } = {},
): { t: TFunction<Files, Prefix> } {
  const { language } = useFormat();
  const name = [language, files, keyPrefix].join(" ");
  if (!translators.has(name))
    translators.set(
      name,
      remembering(
        i18n.getFixedT(
          language,
          files as "common",
          keyPrefix as undefined,
        ) as Translate,
      ),
    );
  return { t: translators.get(name) as TFunction<Files, Prefix> };
}
