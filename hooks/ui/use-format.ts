import { useStore } from "zustand";
import { formats, type Format } from "@/lib/i18n/format";
import { currentLanguage } from "@/lib/i18n/i18n";
import { preferencesStore } from "@/lib/preferences/preferences";

export function useFormat(): Format {
  return formats[useStore(preferencesStore, currentLanguage)];
}
