import type { ReactElement } from "react";
import { TopicList } from "@/components/study/topic-list";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/ui/use-translation";
import { completionOf, unfinishedUpTo } from "@/shared/study/progress";
import type { Subject, Topic } from "@/shared/syllabus/types";

interface FinishedTopicsFieldProps {
  subjects: readonly Subject[];
  value: ReadonlySet<string>;
  onChange: (finishedIds: ReadonlySet<string>) => void;
}

/** Takes finished topics by the subject, up to a topic, or one by one. */
export function FinishedTopicsField({
  subjects,
  value,
  onChange,
}: FinishedTopicsFieldProps): ReactElement {
  const { t } = useTranslation("study");
  const mark = (ids: readonly string[], finished: boolean): void =>
    onChange(
      new Set(
        finished
          ? [...value, ...ids]
          : [...value].filter((id) => !ids.includes(id)),
      ),
    );

  const wholeSubject = ({ name, topics }: Subject): ReactElement => {
    const { finished, total } = completionOf(topics, value);
    const checked = finished === total || (finished > 0 && "mixed");
    return (
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={t("topics.all", { name })}
        onPress={() =>
          mark(
            topics.map(({ id }) => id),
            checked !== true,
          )
        }
        className="w-14 items-center justify-center self-stretch border-l border-border"
      >
        <CheckMark checked={checked} />
      </Touchable>
    );
  };

  const upToHere = (topic: Topic): ReactElement | null => {
    const ids = unfinishedUpTo(topic, value);
    if (ids.length < 2) return null;
    return (
      <Touchable
        aria-label={`${t("topics.upToHere")}: ${topic.name}`}
        onPress={() => mark(ids, true)}
        className="justify-center self-stretch px-3"
      >
        <Text variant="caption" color="primary" className="font-semibold">
          {t("topics.upToHere")}
        </Text>
      </Touchable>
    );
  };

  return (
    <TopicList
      subjects={subjects}
      finishedIds={value}
      onToggle={({ id }, finished) => mark([id], finished)}
      besideSubject={wholeSubject}
      besideTopic={upToHere}
    />
  );
}
