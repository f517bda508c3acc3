import { showError } from "@/lib/feedback/toast";
import type { AccountCache } from "@/lib/store/cache";
import type { MockDraft } from "@/shared/mocks/draft";
import type { Paper } from "@/shared/syllabus/types";
import type { Day } from "@/shared/time/day";

const KEY = "mock-draft";

export function keepDraft(cache: AccountCache, draft: MockDraft): void {
  cache.set(KEY, JSON.stringify(draft)).catch(showError);
}

/** Picks up an unsaved mock; otherwise starts today, with the paper and layout used last. */
export async function resumeDraft(
  cache: AccountCache,
  papers: Paper[],
  today: Day,
  wantedPaper?: string,
): Promise<MockDraft> {
  const {
    paper,
    date = today,
    typed = {},
    split = [],
  }: Partial<MockDraft> = JSON.parse((await cache.get(KEY)) ?? "{}");
  const chosen =
    [wantedPaper, paper].find((named) =>
      papers.some(({ id }) => id === named),
    ) ?? papers[0]!.id;
  const begun = Object.entries(typed).some(
    ([id, counts]) =>
      id.startsWith(`${chosen}.`) && Object.values(counts).some(Boolean),
  );
  return { paper: chosen, date: begun ? date : today, typed, split };
}
