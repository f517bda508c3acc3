import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { pullTopic } from "@/lib/study/topics";
import { hasRoomForTopic } from "@/shared/plan/week";
import { findTopic } from "@/shared/syllabus/syllabus";

/** Pulls a topic into today, and says so; or says that today is used up. */
export function usePullTopic(): (topicId: string) => void {
  const { t } = useTranslation("study");
  const store = useStore();
  const profile = useProfile();
  const today = useToday();
  const week = useWeek(today);
  return (topicId) => {
    const fits = profile && week && hasRoomForTopic(week.today, profile);
    void pullTopic(store, topicId, today);
    showToast({
      text: t(fits ? "topics.pulled" : "topics.pulledLater", {
        name: findTopic(topicId)?.name,
      }),
    });
  };
}
