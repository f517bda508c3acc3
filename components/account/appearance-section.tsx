import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import {
  preferencesStore,
  setPreferences,
} from "@/lib/preferences/preferences";
import { languageSchema } from "@/shared/text/language";

const THEMES = ["system", "light", "dark"] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation("account");
  const format = useFormat();
  const preferences = useStore(preferencesStore);
  return (
    <Section title={t("profile.appearance")}>
      <Segmented
        label={t("profile.language")}
        options={languageSchema.options.map((value) => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={format.language}
        onChange={(language) => setPreferences({ language })}
      />
      <Segmented
        label={t("profile.theme")}
        options={THEMES.map((value) => ({
          value,
          label: t(`themes.${value}`),
        }))}
        value={preferences.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
    </Section>
  );
}
