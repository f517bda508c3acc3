import type { Account } from "@/lib/sync/account";

/** A burst of writes goes out as one request. */
const AFTER_WRITE_MS = 500;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
/** Housekeeping waits until the launch is well over. */
const TIDY_AFTER_MS = 60_000;

export interface Surroundings {
  isInForeground(): boolean;
  /** Reports a reconnection, and the app being opened or left. Returns a function that stops it. */
  onChange(listener: () => void): () => void;
}

/** Syncs now, soon after each write, on every change around it, and now and then. Returns a function that stops it. */
export function keepInSync(
  account: Account,
  surroundings: Surroundings,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWriteWaiting = false;
  let isStopped = false;
  let retryMs = FIRST_RETRY_MS;

  function syncIn(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(sync, ms);
  }

  async function sync(): Promise<void> {
    clearTimeout(timer);
    isWriteWaiting = false;
    await account.sync.run();
    if (isStopped || isWriteWaiting || !surroundings.isInForeground()) return;
    const hasFailed = account.status.getState().problem !== null;
    // The jitter keeps a returning server from meeting every device at once.
    syncIn(hasFailed ? retryMs * (0.5 + Math.random()) : POLL_MS);
    retryMs = hasFailed ? Math.min(retryMs * 2, POLL_MS) : FIRST_RETRY_MS;
  }

  const stoppers = [
    surroundings.onChange(sync),
    account.onWrite(() => {
      if (!isWriteWaiting) syncIn(AFTER_WRITE_MS);
      isWriteWaiting = true;
    }),
  ];
  void sync();
  // If it fails, the next launch tries again.
  const tidying = setTimeout(
    () => account.tidyFiles().catch(() => undefined),
    TIDY_AFTER_MS,
  );

  return () => {
    isStopped = true;
    clearTimeout(tidying);
    clearTimeout(timer);
    for (const stop of stoppers) stop?.();
  };
}
