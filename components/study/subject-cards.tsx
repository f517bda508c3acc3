import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { NoTopicFound } from "@/components/study/no-topic-found";
import { SubjectRow } from "@/components/study/subject-row";
import { TopicRow } from "@/components/study/topic-row";
import { classNames } from "@/components/ui/class-names";
import { List } from "@/components/ui/list";
import type { ListHandle } from "@/components/ui/list-props";
import { View } from "@/components/ui/view";
import { completionOf } from "@/shared/study/progress";
import { searchTopics } from "@/shared/syllabus/search";
import { findSubject } from "@/shared/syllabus/syllabus";
import type { Subject, Topic } from "@/shared/syllabus/types";

export interface TopicListProps {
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

/** Subjects that open into their topics. */
export const SubjectCards = memo(function SubjectCards({
  subjects,
  query,
  finishedIds,
  onToggle,
  besideSubject,
  besideTopic,
}: TopicListProps & { query: string }): ReactElement {
  const list = useRef<ListHandle>(null);
  useEffect(() => list.current?.scrollToStart(), [query]);
  const found = useMemo(
    () => (query ? searchTopics(subjects, query) : subjects),
    [subjects, query],
  );

  // Subjects start closed, and open in a search; these are the ones turned the other way.
  const [turned, setTurned] = useState({ query, ids: [] as string[] });
  if (turned.query !== query) setTurned({ query, ids: [] });
  const turn = useCallback(
    ({ id }: Subject) =>
      setTurned(({ query, ids }) => ({
        query,
        ids: ids.includes(id)
          ? ids.filter((other) => other !== id)
          : [...ids, id],
      })),
    [],
  );
  const items = found.flatMap((subject) =>
    itemsOf(subject, (query !== "") !== turned.ids.includes(subject.id)),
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
            {...completionOf(subject.topics, finishedIds)}
            isOpen={!endsCard}
            onPress={turn}
          />
        )}
        {topic ? besideTopic(topic) : besideSubject?.(subject)}
      </View>
    </View>
  );

  return (
    <List
      ref={list}
      items={items}
      rowHeight={72}
      renderItem={renderItem}
      keyOf={({ subject, topic }) => (topic ?? subject).id}
      typeOf={({ topic }) => (topic ? "topic" : "subject")}
      empty={<NoTopicFound />}
    />
  );
});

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
