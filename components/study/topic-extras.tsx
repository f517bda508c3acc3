import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Topic } from "@/shared/syllabus/types";

interface TopicExtrasProps {
  topic: Topic;
  openMistakes: number;
  onMore: (topic: Topic) => void;
}

export const TopicExtras = memo(function TopicExtras({
  topic,
  openMistakes,
  onMore,
}: TopicExtrasProps): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  return (
    <>
      {openMistakes > 0 && (
        <Touchable
          className="min-h-11 justify-center"
          onPress={() => navigation.navigate("Mistakes", { topicId: topic.id })}
        >
          <Badge
            tone="warning"
            label={t("topics.mistakes", { count: openMistakes })}
          />
        </Touchable>
      )}
      <IconButton
        icon="more-vert"
        color="muted"
        label={t("topics.more", { name: topic.name })}
        onPress={() => onMore(topic)}
      />
    </>
  );
});
