import { fileError } from "@/shared/files/errors";

export interface TurnLimits {
  running: number;
  waitingPerAccount: number;
  waitingAccounts: number;
}

export type TakeTurn = <Result>(
  userId: string,
  work: () => Promise<Result>,
) => Promise<Result>;

/** Accounts take turns, so that one student's pile of pages does not hold up another's single one. */
export function createTurns(limits: TurnLimits): TakeTurn {
  const waiting = new Map<string, (() => void)[]>();
  let running = 0;

  function wait(userId: string): Promise<void> {
    const line = waiting.get(userId) ?? [];
    const isFull = line.length
      ? line.length >= limits.waitingPerAccount
      : waiting.size >= limits.waitingAccounts;
    if (isFull) throw fileError("files_busy");
    waiting.set(userId, line);
    return new Promise((start) => line.push(start));
  }

  function handOver(): void {
    const [next] = waiting;
    if (!next) {
      running--;
      return;
    }
    const [userId, [start, ...rest]] = next;
    waiting.delete(userId);
    if (rest.length) waiting.set(userId, rest);
    start?.();
  }

  return async (userId, work) => {
    if (running < limits.running) running++;
    else await wait(userId);
    try {
      return await work();
    } finally {
      handOver();
    }
  };
}
