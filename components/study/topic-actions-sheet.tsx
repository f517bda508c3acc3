import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { usePullTopic } from "@/hooks/plan/use-pull-topic";
import { useFinishTopics } from "@/hooks/study/use-finish-topics";
import { useTranslation } from "@/hooks/ui/use-translation";
import { unfinishedUpTo } from "@/shared/study/progress";
import type { Topic } from "@/shared/syllabus/types";

interface TopicActionsSheetProps {
  topic: Topic;
  finishedIds: ReadonlySet<string>;
  openMistakes: number;
  onClose: () => void;
}

export function TopicActionsSheet({
  topic,
  finishedIds,
  openMistakes,
  onClose,
}: TopicActionsSheetProps): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const pull = usePullTopic();
  const finish = useFinishTopics();
  const topicId = topic.id;
  const upToHere = unfinishedUpTo(topic, finishedIds);
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Sheet visible title={topic.name} onClose={onClose}>
      <RowGroup>
        {!finishedIds.has(topicId) && (
          <Row
            icon="today"
            title={t("topics.pull")}
            caption={t("topics.pullHint")}
            onPress={closeAnd(() => pull(topicId))}
          />
        )}
        <Row
          icon="auto-awesome"
          tone="secondary"
          title={t("topics.ask")}
          onPress={closeAnd(() =>
            navigation.navigate("Conversation", {
              about: { type: "topic", topicId },
            }),
          )}
        />
        {openMistakes > 0 && (
          <Row
            icon="replay"
            tone="warning"
            title={t("task.openMistakes", { count: openMistakes })}
            onPress={closeAnd(() =>
              navigation.navigate("Mistakes", { topicId }),
            )}
          />
        )}
        {upToHere.some((id) => id !== topicId) && (
          <Row
            icon="done-all"
            tone="success"
            title={t("topics.tickUpTo")}
            caption={t("topics.tickUpToHint")}
            onPress={closeAnd(() => finish(upToHere))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
