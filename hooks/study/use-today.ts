import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { type Day, localDay, msUntilNextDay } from "@/shared/time/day";

/** Timers stand still while a device sleeps, and know nothing of a changed clock or time zone. */
const LONGEST_WAIT_MS = 30_000;

function watchClock(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        check();
        wait();
      },
      Math.min(msUntilNextDay(Date.now()), LONGEST_WAIT_MS),
    );
  };
  wait();
  const foreground = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The device's calendar day. It turns over at midnight, and on coming back to the app. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => localDay(Date.now()));
}
