import type { ReactElement } from "react";
import { TopicPickerSheet } from "@/components/study/topic-picker-sheet";
import { useSetTopic } from "@/hooks/mistakes/use-set-topic";

interface TopicSheetProps {
  mistakeIds: readonly string[];
  onSet?: () => void;
  onClose: () => void;
}

/** One choice sets the topic of all these mistakes. */
export function TopicSheet({
  mistakeIds,
  onSet,
  onClose,
}: TopicSheetProps): ReactElement {
  const { recent, setTopic } = useSetTopic();
  return (
    <TopicPickerSheet
      visible
      suggested={recent}
      onClose={onClose}
      onPick={({ subjectId, topicId }) => {
        setTopic(mistakeIds, topicId ?? subjectId);
        onSet?.();
      }}
    />
  );
}
