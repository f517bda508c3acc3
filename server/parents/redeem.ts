import { and, eq, gt, ne, or } from "drizzle-orm";
import { parentLinks } from "@/drizzle/schema/parents";
import type { Database } from "@/server/database/database";
import {
  refund,
  spend,
  type NamedRate,
  type Spender,
} from "@/server/limits/rate";
import { isActive, isPending, revoke } from "@/server/parents/links";
import { AppError } from "@/shared/api/error";

interface Attempt {
  parentId: string;
  code: string;
  network: string;
}

/** Wrong codes are counted. A network's share allows for a parents' evening on the school's Wi-Fi. */
function guessLimits({ parentId, network }: Attempt): [NamedRate, Spender][] {
  return [
    [{ name: "code-by-account", max: 5, minutes: 15 }, { userId: parentId }],
    [{ name: "code-by-network", max: 40, minutes: 15 }, network],
    [{ name: "code-overall", max: 2000, minutes: 15 }, "everyone"],
  ];
}

export async function redeemCode(
  db: Database,
  attempt: Attempt,
  now: Date,
): Promise<void> {
  const { parentId, code } = attempt;
  const limits = guessLimits(attempt);
  for (const [rate, spender] of limits) await spend(db, rate, spender, now);

  const isRepeat = and(isActive, eq(parentLinks.parentId, parentId));
  await db.transaction(async (tx) => {
    // One statement takes the code, so of two racing parents only one gets it.
    const [link] = await tx
      .update(parentLinks)
      .set({ parentId, status: "active" })
      .where(
        and(
          eq(parentLinks.code, code),
          or(isPending, isRepeat),
          gt(parentLinks.expiresAt, now),
        ),
      )
      .returning();
    if (!link)
      throw new AppError(
        404,
        "code_unknown",
        "The code is wrong, used or expired.",
      );
    // A pair keeps a single link, so that revoking it is final.
    await revoke(
      tx,
      link.studentId,
      and(eq(parentLinks.parentId, parentId), ne(parentLinks.id, link.id)),
    );
  });

  for (const [rate, spender] of limits) await refund(db, rate, spender);
}
