import { useEffect } from "react";
import { useStore } from "zustand";
import { useTranslation } from "@/hooks/ui/use-translation";
import { preferencesStore } from "@/lib/preferences/preferences";
import { setReminder } from "@/lib/reminders/reminder";

/** Keeps the system's reminder in step with the chosen time and language. */
export function useReminderSchedule(): void {
  const { reminderOn, reminderTime } = useStore(preferencesStore);
  const text = useTranslation("account").t("reminder.text");
  useEffect(
    () => setReminder(reminderOn ? { time: reminderTime, text } : null),
    [reminderOn, reminderTime, text],
  );
}
