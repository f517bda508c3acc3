import "@/lib/i18n/plural-rules";
import { createInstance } from "i18next";
import { deviceLocale } from "@/lib/i18n/device-locale";
import { preferencesStore } from "@/lib/preferences/preferences";
import * as en from "@/locales/en";
import * as tr from "@/locales/tr";
import type { Language } from "@/shared/text/language";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const deviceLanguage: Language = /^tr\b/.test(deviceLocale) ? "tr" : "en";

export function currentLanguage(): Language {
  return preferencesStore.getState().language ?? deviceLanguage;
}

export const i18n = createInstance();

void i18n.init({
  lng: currentLanguage(),
  resources: { en: { ...en }, tr: { ...tr } },
  ns: Object.keys(en),
  defaultNS: "common",
  initAsync: false,
  showSupportNotice: false,
  // React already treats every value as text.
  interpolation: { escapeValue: false },
});

preferencesStore.subscribe(() => {
  if (i18n.language !== currentLanguage())
    void i18n.changeLanguage(currentLanguage());
});
