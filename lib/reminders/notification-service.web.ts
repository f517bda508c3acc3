import dayjs from "dayjs";
import {
  clockTime,
  type NotificationService,
} from "@/lib/reminders/notifications";

let timer: ReturnType<typeof setTimeout> | undefined;

/** A page cannot schedule a notification, so this one shows only while a tab is open. */
export const notificationService: NotificationService = {
  async schedule(time, text) {
    const { hour, minute } = clockTime(time);
    const today = dayjs().hour(hour).minute(minute).startOf("minute");
    const next = today.isAfter(dayjs().add(1, "second"))
      ? today
      : today.add(1, "day");
    timer = setTimeout(() => {
      void notificationService.schedule(time, text);
      new Notification("Sorudaş", { body: text, tag: "daily-reminder" });
    }, next.diff());
  },
  cancelAll: async () => clearTimeout(timer),
  permission: async () =>
    "Notification" in window &&
    (await Notification.requestPermission()) === "granted",
};
