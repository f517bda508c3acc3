import { and, eq, gt, lte, sql } from "drizzle-orm";
import { rateCounters } from "@/drizzle/schema/limits";
import type { Database } from "@/server/database/database";
import { digest } from "@/server/digest";
import { AppError } from "@/shared/api/error";

/** At most `max` uses in a window of `minutes`, which opens at the first use. */
export interface Rate {
  max: number;
  minutes: number;
}

export interface NamedRate extends Rate {
  name: string;
}

/** An account, or any other key, such as a network or e-mail address. */
export type Spender = { userId: string } | string;

export class RateLimited extends AppError {
  readonly seconds: number;

  constructor(seconds: number) {
    super(429, "rate_limited", `Too many tries. Wait ${seconds} seconds.`);
    this.seconds = seconds;
  }
}

function keyOf({ name }: NamedRate, spender: Spender): string {
  return digest(
    `${name}\n${typeof spender === "string" ? spender : spender.userId}`,
  );
}

/** Counts one use, and refuses it past the rate. One statement, so racing servers count exactly. */
export async function spend(
  db: Database,
  rate: NamedRate,
  spender: Spender,
  now = new Date(),
): Promise<void> {
  const windowOver = lte(rateCounters.resetsAt, now);
  const [counter] = await db
    .insert(rateCounters)
    .values({
      key: keyOf(rate, spender),
      userId: typeof spender === "string" ? null : spender.userId,
      count: 1,
      resetsAt: new Date(now.getTime() + rate.minutes * 60_000),
    })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${windowOver} then 1 else ${rateCounters.count} + 1 end`,
        resetsAt: sql`case when ${windowOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning();
  if (counter && counter.count > rate.max) {
    throw new RateLimited(
      Math.ceil((counter.resetsAt.getTime() - now.getTime()) / 1000),
    );
  }
}

/** Gives a use back. Spending first and refunding on success limits failures, even parallel ones. */
export async function refund(
  db: Database,
  rate: NamedRate,
  spender: Spender,
): Promise<void> {
  await db
    .update(rateCounters)
    .set({ count: sql`${rateCounters.count} - 1` })
    .where(
      and(
        eq(rateCounters.key, keyOf(rate, spender)),
        gt(rateCounters.count, 0),
      ),
    );
}

export async function dropClosedWindows(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
}
