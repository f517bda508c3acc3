import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance, View } from "react-native";
import { useStore } from "zustand";
import { colorVariables, palettes, type Scheme } from "@/constants/theme";
import { preferencesStore } from "@/lib/preferences/preferences";

const variables = {
  light: vars(colorVariables("light")),
  dark: vars(colorVariables("dark")),
};

export function ThemeVariables({
  scheme,
  children,
}: {
  scheme: Scheme;
  children: ReactNode;
}): ReactElement {
  const chosen = useStore(preferencesStore, (preferences) => preferences.theme);
  // The keyboard and the system's pickers follow the app's theme too.
  useEffect(
    () =>
      Appearance.setColorScheme(chosen === "system" ? "unspecified" : chosen),
    [chosen],
  );
  useEffect(
    () => void setBackgroundColorAsync(palettes[scheme].background),
    [scheme],
  );
  return (
    <View className="flex-1" style={variables[scheme]}>
      {children}
    </View>
  );
}
