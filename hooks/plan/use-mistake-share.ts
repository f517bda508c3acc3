import { useMistakeSummary } from "@/hooks/mistakes/use-mistake-summary";
import { useProfile } from "@/hooks/study/use-profile";
import { type DailyShare, dailyShare } from "@/shared/mistakes/share";
import type { Day } from "@/shared/time/day";

/** Undefined while loading. */
export function useMistakeShare(today: Day): DailyShare | undefined {
  const summary = useMistakeSummary();
  const profile = useProfile();
  return summary && profile
    ? dailyShare(summary, today, profile.dailyMinutes)
    : undefined;
}
