import { showError } from "@/lib/feedback/toast";
import { notificationService } from "@/lib/reminders/notification-service";
import { takeTurns } from "@/lib/store/in-turn";

const inTurn = takeTurns();

/** Replaces the daily reminder. Changes run in turn, so that quick ones never leave two. */
export function setReminder(
  reminder: { time: string; text: string } | null,
): void {
  inTurn(async () => {
    await notificationService.cancelAll();
    if (reminder)
      await notificationService.schedule(reminder.time, reminder.text);
  }).catch(showError);
}
