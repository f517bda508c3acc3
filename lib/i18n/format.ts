import dayjs from "dayjs";
import "dayjs/locale/tr";
import { i18n } from "@/lib/i18n/i18n";
import type { Language } from "@/shared/text/language";

const datePatterns = {
  /** 13 Haziran 2027 */
  long: "D MMMM YYYY",
  /** 13 Haz */
  short: "D MMM",
  /** 13 Haziran Pazar */
  withWeekday: "D MMMM dddd",
  weekday: "dddd",
  weekdayShort: "ddd",
  time: "HH:mm",
  /** 13 Haz 14:05 */
  withTime: "D MMM HH:mm",
};

export interface Format {
  language: Language;
  /** Takes a calendar day or an instant. */
  date(
    value: string | number | Date,
    pattern?: keyof typeof datePatterns,
  ): string;
  number(value: number, decimals?: number): string;
  /** Takes a share from 0 to 1. */
  percent(share: number): string;
  /** 90 is "1 h 30 min". */
  duration(minutes: number): string;
  upper(text: string): string;
}

function formatFor(language: Language): Format {
  const t = i18n.getFixedT(language);
  const numberFormats: Intl.NumberFormat[] = [];
  return {
    language,
    date: (value, pattern = "long") =>
      dayjs(value)
        .locale(language)
        .format(
          pattern === "withWeekday" && language === "en"
            ? "dddd, D MMMM"
            : datePatterns[pattern],
        ),
    number(value, decimals = 0) {
      numberFormats[decimals] ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
      return numberFormats[decimals].format(value);
    },
    percent: (share) => t("units.percent", { value: Math.round(share * 100) }),
    duration(total) {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      if (hours === 0) return t("units.minutes", { minutes });
      return minutes === 0
        ? t("units.hours", { hours })
        : t("units.hoursMinutes", { hours, minutes });
    },
    upper: (text) => text.toLocaleUpperCase(language),
  };
}

export const formats: Record<Language, Format> = {
  tr: formatFor("tr"),
  en: formatFor("en"),
};
