import { memo, type ReactElement } from "react";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Topic } from "@/shared/syllabus/types";

interface TopicRowProps {
  topic: Topic;
  isFinished: boolean;
  onToggle: (topic: Topic, finished: boolean) => void;
}

export const TopicRow = memo(function TopicRow({
  topic,
  isFinished,
  onToggle,
}: TopicRowProps): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFinished}
      aria-label={topic.name}
      onPress={() => onToggle(topic, !isFinished)}
      className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2"
    >
      <CheckMark checked={isFinished} />
      <View className="flex-1">
        <Text
          color={isFinished ? "muted" : "foreground"}
          className="font-semibold"
        >
          {topic.name}
        </Text>
        {!!topic.avgQuestions && (
          <Text variant="caption">
            {t("topics.perExam", {
              figure: format.number(topic.avgQuestions, 1),
            })}
          </Text>
        )}
      </View>
    </Touchable>
  );
});
