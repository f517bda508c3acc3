import { groupOf, readMistakes } from "@/lib/mistakes/groups";
import { ledgerOf } from "@/lib/mistakes/ledger";
import { reuseMistake } from "@/lib/mistakes/reuse-mistake";
import type { Account } from "@/lib/sync/account";
import { joinMistakes, type Mistake } from "@/shared/mistakes/mistake";
import { isCut } from "@/shared/mistakes/picture";
import { summarize } from "@/shared/mistakes/summary";
import { PROFILE_ID } from "@/shared/study/ids";
import { addDays, type Day } from "@/shared/time/day";

/** In a backlog, stands for every group. No id can be this. */
export const EVERYTHING = "*";
/** Past this many groups, one read of the whole notebook is quicker. */
const MOST_GROUPS = 100;

/** Brings the saved counts up to date, reading only the groups that changed. */
export async function countMistakes(
  account: Account,
  today: Day,
): Promise<void> {
  const profile = await account.store.get("profile", PROFILE_ID);
  if (!profile) return;
  const { examDate } = profile;
  const ledger = ledgerOf(account);
  const saved = await ledger.loadTallies();
  const { groups, settle } = await ledger.toCount.take();
  const afresh =
    saved?.examDate !== examDate ||
    groups.length > MOST_GROUPS ||
    groups.includes(EVERYTHING);
  if (!afresh && groups.length === 0) return;

  const scopes = afresh ? [undefined] : groups;
  const records = await Promise.all(
    scopes.map((group) => readMistakes(account.store, group)),
  );
  const mistakes = records.flatMap((part) =>
    joinMistakes(part, examDate, reuseMistake),
  );
  ledger.toCut.add(mistakes.filter(awaitsCutting).map(({ id }) => groupOf(id)));

  const byGroup = new Map(afresh ? [] : Object.entries(saved.byGroup));
  for (const group of groups) byGroup.delete(group);
  // Questions that were closed before yesterday count for nothing, which keeps the tallies small.
  const yesterday = addDays(today, -1);
  const counted = mistakes.filter(
    ({ due, reviewed, lastSeen }) =>
      (due && !reviewed) || lastSeen >= yesterday,
  );
  for (const [group, members] of inGroups(counted))
    byGroup.set(group, summarize(members));

  await ledger.saveTallies({ examDate, byGroup: Object.fromEntries(byGroup) });
  await settle(groups);
}

function awaitsCutting({ id, pageId, pictures }: Mistake): boolean {
  return (
    pageId === groupOf(id) && !(pictures.length > 0 && pictures.every(isCut))
  );
}

function inGroups(mistakes: readonly Mistake[]): Map<string, Mistake[]> {
  const groups = new Map<string, Mistake[]>();
  for (const mistake of mistakes) {
    const group = groupOf(mistake.id);
    groups.set(group, [...(groups.get(group) ?? []), mistake]);
  }
  return groups;
}
