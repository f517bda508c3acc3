import { type ReactElement, useState } from "react";
import { NoTopicFound } from "@/components/study/no-topic-found";
import { subjectLook } from "@/components/study/subject-look";
import { List } from "@/components/ui/list";
import { Row, type RowProps } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { View } from "@/components/ui/view";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { useTranslation } from "@/hooks/ui/use-translation";
import { searchTopics } from "@/shared/syllabus/search";
import { findSubject, findTopic, trackOf } from "@/shared/syllabus/syllabus";
import type { Subject } from "@/shared/syllabus/types";

export interface TopicChoice {
  subjectId: string;
  /** Null for the subject alone. */
  topicId: string | null;
}

interface PickerProps {
  /** Ids of topics or subjects to offer first. */
  suggested?: readonly string[];
  /** Leaves out subjects alone, and today's topics. */
  topicsOnly?: boolean;
  onPick: (choice: TopicChoice) => void;
}

interface TopicPickerSheetProps extends PickerProps {
  visible: boolean;
  title?: string;
  /** Also called after a pick. */
  onClose: () => void;
}

export function TopicPickerSheet({
  visible,
  title,
  onClose,
  onPick,
  ...picker
}: TopicPickerSheetProps): ReactElement {
  const { t } = useTranslation("study");
  const pick = (choice: TopicChoice): void => {
    onPick(choice);
    onClose();
  };
  return (
    <Sheet
      visible={visible}
      title={title ?? t("picker.title")}
      onClose={onClose}
      scroll={false}
    >
      <Picker {...picker} onPick={pick} />
    </Sheet>
  );
}

/** A heading or a row. */
type Item = string | RowProps;

function Picker({
  suggested = [],
  topicsOnly,
  onPick,
}: PickerProps): ReactElement {
  const { t } = useTranslation("study");
  const profile = useProfile();
  const week = useWeek(useToday());
  const [query, setQuery] = useState("");
  const [opened, setOpened] = useState<Subject>();
  if (!profile || !week) return <SkeletonList className="px-5" />;
  const { subjects } = trackOf(profile);

  const choiceRows = (ids: readonly string[]): RowProps[] =>
    ids.flatMap((id) => {
      const topic = findTopic(id);
      const subject = findSubject(topic?.subjectId ?? id);
      if (!subject || (topicsOnly && !topic)) return [];
      return {
        ...subjectLook(subject.id),
        title: (topic ?? subject).name,
        caption: topic ? subject.name : t("picker.subjectAlone"),
        trailing: null,
        onPress: () =>
          onPick({ subjectId: subject.id, topicId: topic?.id ?? null }),
      };
    });
  const rowsOf = ({ id, topics }: Subject): RowProps[] => {
    const isWhole = topics.length === findSubject(id)?.topics.length;
    return choiceRows([
      ...(isWhole ? [id] : []),
      ...topics.map((topic) => topic.id),
    ]);
  };
  const firstPage = (): Item[] => {
    const todays = topicsOnly
      ? []
      : week.today.tasks.flatMap(({ topicId }) => topicId ?? []);
    const offered = choiceRows([...new Set([...suggested, ...todays])]);
    return [
      ...(offered.length > 0 ? [t("picker.suggested"), ...offered] : []),
      t("picker.subjects"),
      ...subjects.map((subject) => ({
        ...subjectLook(subject.id),
        title: subject.name,
        onPress: () => setOpened(subject),
      })),
    ];
  };
  const back: RowProps = {
    icon: "arrow-back",
    tone: "muted",
    title: t("picker.allSubjects"),
    trailing: null,
    onPress: () => setOpened(undefined),
  };
  const browsed = (): Item[] =>
    opened ? [back, ...rowsOf(opened)] : firstPage();

  return (
    <>
      <View className="px-5 pb-2">
        <SearchField
          label={t("topics.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List<Item>
        key={query.trim() ? "search" : opened?.id}
        items={
          query.trim()
            ? searchTopics(subjects, query).flatMap(rowsOf)
            : browsed()
        }
        keyOf={(_, at) => String(at)}
        rowHeight={58}
        typeOf={(item) => typeof item}
        renderItem={renderItem}
        empty={<NoTopicFound />}
        gutter={4}
      />
    </>
  );
}

function renderItem(item: Item): ReactElement {
  if (typeof item !== "string") return <Row {...item} />;
  return (
    <View className="px-4 pb-1 pt-3">
      <Section title={item} />
    </View>
  );
}
