import type { ReactElement } from "react";
import { TopicPickerSheet } from "@/components/study/topic-picker-sheet";
import { usePullTopic } from "@/hooks/plan/use-pull-topic";
import { useTranslation } from "@/hooks/ui/use-translation";

export function PullTopicSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("study");
  const pull = usePullTopic();
  return (
    <TopicPickerSheet
      visible
      topicsOnly
      title={t("home.pullTitle")}
      onPick={({ topicId }) => topicId && pull(topicId)}
      onClose={onClose}
    />
  );
}
