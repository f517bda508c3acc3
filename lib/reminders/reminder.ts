import { showError } from "@/lib/feedback/toast";
import { notificationService } from "@/lib/reminders/notification-service";

let lastChange = Promise.resolve();

/** Replaces the daily reminder. Changes run in turn, so that quick ones never leave two. */
export function setReminder(
  reminder: { time: string; text: string } | null,
): void {
  lastChange = lastChange
    .then(async () => {
      await notificationService.cancelAll();
      if (reminder)
        await notificationService.schedule(reminder.time, reminder.text);
    })
    .catch(showError);
}
