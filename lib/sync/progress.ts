import type { KeyValueStorage } from "@/lib/store/key-value";
import type { Stage } from "@/shared/sync/stages";

/** What a new device has yet to fetch of all that was there when it came. */
export interface Backfill {
  stage: Stage;
  after: number;
  upTo?: number;
}

/** How far this device has read the account. */
export interface Progress {
  /** Changes up to this revision have arrived, or are left to the backfill. */
  cursor: number;
  backfill: Backfill | null;
  clockOffset: number;
}

export const NEW_DEVICE: Progress = {
  cursor: 0,
  backfill: { stage: "plan", after: 0 },
  clockOffset: 0,
};

const PROGRESS_KEY = "sync";

export async function readProgress(
  storage: KeyValueStorage,
): Promise<Progress> {
  const [value] = await storage.get([PROGRESS_KEY]);
  return value ? (JSON.parse(value) as Progress) : NEW_DEVICE;
}

export function writeProgress(
  storage: KeyValueStorage,
  progress: Progress,
): Promise<void> {
  return storage.update([], () => [[PROGRESS_KEY, JSON.stringify(progress)]]);
}
