import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use, useMemo, type ReactElement } from "react";
import {
  linksOf,
  screenLayout,
  screensOf,
  type AnyScreens,
} from "@/app/navigation/screen-table";
import { SchemeContext, useColors } from "@/hooks/ui/use-colors";
import { useReducedMotion } from "@/hooks/ui/use-reduced-motion";
import { useTranslation } from "@/hooks/ui/use-translation";
import { APP_LINK } from "@/lib/session/reset-link";

const Stack = createNativeStackNavigator();

/** The screens that one kind of visitor can reach. The first is where they start, and where Back ends. */
export function Flow({ screens }: { screens: AnyScreens }): ReactElement {
  const { t } = useTranslation();
  const base = use(SchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const still = useReducedMotion();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background } }),
    [base, background],
  );
  const linking = useMemo(
    () =>
      ({
        prefixes: [APP_LINK],
        config: {
          path: "app",
          initialRouteName: Object.keys(screens)[0],
          screens: linksOf(screens),
        },
      }) as LinkingOptions<ParamListBase>,
    [screens],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) =>
          options?.title ? `${t(options.title)} · Sorudaş` : "Sorudaş",
      }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          animation: still ? "none" : "slide_from_right",
        }}
      >
        {screensOf(screens).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
