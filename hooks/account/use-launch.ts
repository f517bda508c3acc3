import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { interfaceFonts } from "@/constants/fonts";
import { restorePreferences } from "@/lib/preferences/preferences";
import { readLaunchLink } from "@/lib/session/reset-link";
import { restoreSession } from "@/lib/session/session";

void preventAutoHideAsync();
const fonts = Promise.allSettled([loadAsync(interfaceFonts)]);
const launch = Promise.allSettled([
  restoreSession(),
  restorePreferences(),
  // A browser redraws text when its font arrives; a phone does not.
  Platform.OS !== "web" && fonts,
]);

/** Holds the splash screen until the first screen can be drawn as it will stay. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) return void hide();
    // Android can open the app by a link while its JavaScript still runs from the last time.
    void Promise.allSettled([launch, readLaunchLink()]).then(() =>
      setReady(true),
    );
  }, [ready]);
  return ready;
}
