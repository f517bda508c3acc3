import { memo, type ReactElement } from "react";
import { subjectLook } from "@/components/study/subject-look";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Completion } from "@/shared/study/progress";
import type { Subject } from "@/shared/syllabus/types";

interface SubjectRowProps extends Completion {
  subject: Subject;
  isOpen: boolean;
  onPress: (subject: Subject) => void;
}

export const SubjectRow = memo(function SubjectRow({
  subject,
  isOpen,
  onPress,
  ...completion
}: SubjectRowProps): ReactElement {
  const { t } = useTranslation("study");
  const tally = t("topics.finished", { ...completion });
  return (
    <Touchable
      aria-expanded={isOpen}
      aria-label={`${subject.name}, ${tally}`}
      onPress={() => onPress(subject)}
      className="flex-1 flex-row items-center gap-3 p-3"
    >
      <ProgressRing
        value={completion.percent / 100}
        label={subject.name}
        color={
          completion.percent === 100 ? "success" : subjectLook(subject.id).tone
        }
      />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" className="font-bold">
          {subject.name}
        </Text>
        <Text variant="caption">{tally}</Text>
      </View>
      <Icon name={isOpen ? "expand-less" : "expand-more"} color="muted" />
    </Touchable>
  );
});
