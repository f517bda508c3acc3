import type { NotificationService } from "@/lib/reminders/notifications";

const scheduledReminders: { time: string; text: string }[] = [];
// Browser tests read the list from the page.
Object.assign(globalThis, { scheduledReminders });

export const notificationService: NotificationService = {
  schedule: async (time, text) => void scheduledReminders.push({ time, text }),
  cancelAll: async () => void scheduledReminders.splice(0),
  permission: async () => !("refuseNotifications" in globalThis),
};
