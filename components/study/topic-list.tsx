import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoTopicFound } from "@/components/study/no-topic-found";
import { SubjectRow } from "@/components/study/subject-row";
import { TopicRow } from "@/components/study/topic-row";
import { classNames } from "@/components/ui/class-names";
import { List } from "@/components/ui/list";
import type { ListHandle } from "@/components/ui/list-props";
import { SearchField } from "@/components/ui/search-field";
import { completionOf } from "@/shared/study/progress";
import { searchTopics } from "@/shared/syllabus/search";
import { findSubject } from "@/shared/syllabus/syllabus";
import type { Subject, Topic } from "@/shared/syllabus/types";

interface TopicListProps {
  subjects: readonly Subject[];
  finishedIds: ReadonlySet<string>;
  onToggle: (topic: Topic, finished: boolean) => void;
  besideSubject?: (subject: Subject) => ReactNode;
  besideTopic: (topic: Topic) => ReactNode;
}

/** A subject's row, or one of its topics. Together they draw one card. */
interface Item {
  subject: Subject;
  topic?: Topic;
  endsCard: boolean;
}

/** Subjects that open into their topics, under a search field. */
export function TopicList({
  subjects,
  finishedIds,
  onToggle,
  besideSubject,
  besideTopic,
}: TopicListProps): ReactElement {
  const { t } = useTranslation("study");
  const list = useRef<ListHandle>(null);
const [query, setQuery] = useState("");
  // Subjects start closed, and open in a search; these are the ones turned the other way.
  const [turned, setTurned] = useState<readonly string[]>([]);
  const isSearch = query.trim() !== "";
  const items = useMemo(
    () =>
      (isSearch ? searchTopics(subjects, query) : subjects).flatMap((subject) =>
        itemsOf(subject, isSearch !== turned.includes(subject.id)),
      ),
    [subjects, query, isSearch, turned],
  );

  const search = (text: string): void => {
    setQuery(text);
    setTurned([]); list.current?.scrollToStart();
  };
  const turn = ({ id }: Subject): void =>
    setTurned((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  const renderItem = ({ subject, topic, endsCard }: Item): ReactElement => (
    <View className={endsCard ? "px-4 pb-2.5" : "px-4"}>
      <View
        className={classNames(
          "flex-row items-center border-x border-t border-border bg-surface",
          !topic && "rounded-t-2xl",
          endsCard && "rounded-b-2xl border-b",
        )}
      >
        {topic ? (
          <TopicRow
            topic={topic}
            isFinished={finishedIds.has(topic.id)}
            onToggle={onToggle}
          />
        ) : (
          <SubjectRow
            subject={subject}
            completion={completionOf(subject.topics, finishedIds)}
            isOpen={!endsCard}
            onPress={() => turn(subject)}
          />
        )}
        {topic ? besideTopic(topic) : besideSubject?.(subject)}
      </View>
    </View>
  );

  return (
    <View className="flex-1">
      <View className="px-4 pb-3">
        <SearchField
          label={t("topics.search")}
          value={query}
          onChangeText={search}
        />
      </View>
      <List ref={list} items={items} rowHeight={72}
        renderItem={renderItem}
        keyOf={({ subject, topic }) => (topic ?? subject).id}
        typeOf={({ topic }) => (topic ? "topic" : "subject")}
        empty={<NoTopicFound />}
      />
    </View>
  );
}

function itemsOf({ id, topics }: Subject, isOpen: boolean): Item[] {
  const subject = findSubject(id)!;
  const shown = isOpen ? topics : [];
  return [
    { subject, endsCard: !isOpen },
    ...shown.map((topic, index) => ({
      subject,
      topic,
      endsCard: index === shown.length - 1,
    })),
  ];
}
