export interface NotificationService {
  /** Repeats every day at `time`, which is `HH:mm` on the device's clock. */
  schedule(time: string, text: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Asks if it has not been asked yet, and tells whether notifications may be shown. */
  permission(): Promise<boolean>;
}

export function clockTime(time: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return { hour, minute };
}
