import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { ThemeVariables } from "@/components/ui/theme-variables";
import { SchemeContext } from "@/hooks/ui/use-colors";
import { preferencesStore } from "@/lib/preferences/preferences";

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = useStore(preferencesStore, (preferences) => preferences.theme);
  const scheme = chosen === "system" ? system : chosen;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeVariables scheme={scheme}>{children}</ThemeVariables>
    </SchemeContext>
  );
}
