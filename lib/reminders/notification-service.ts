import * as Notifications from "expo-notifications";
import { i18n } from "@/lib/i18n/i18n";
import {
  clockTime,
  type NotificationService,
} from "@/lib/reminders/notifications";

const channelId = "daily-reminder";

/** Android 13 shows its permission prompt only once a channel exists. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t("reminder.title", { ns: "account" }),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notificationService: NotificationService = {
  async schedule(time, text) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: "Sorudaş", body: text },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId,
        ...clockTime(time),
      },
    });
  },
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  async permission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
};
