import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { loadFonts } from "@/lib/fonts/load-fonts";
import { preloadWeek } from "@/lib/plan/preload-week";
import { restorePreferences } from "@/lib/preferences/preferences";
import { setReminder } from "@/lib/reminders/reminder";
import { readLaunchLink } from "@/lib/session/reset-link";
import { restoreSession, sessionStore } from "@/lib/session/session";
import { keepLinkForSignIn } from "@/lib/session/wanted-link";
import { openAccount } from "@/lib/sync/open-account";
import { localDay } from "@/shared/time/day";

void preventAutoHideAsync();
keepLinkForSignIn();
// However a session ends, whoever signs in next must not get its reminder.
sessionStore.subscribe(({ account }, before) => {
  if (before.account && !account) setReminder(null);
});

const launch = Promise.allSettled([
  restoreSession().then(readHome),
  restorePreferences(),
  loadFonts(),
]);

async function readHome(): Promise<void> {
  const user = sessionStore.getState().account?.user;
  if (user?.role === "student")
    await preloadWeek(openAccount(user.id), localDay(Date.now()));
}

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
