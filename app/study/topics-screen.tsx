import { type ReactElement, useCallback, useState } from "react";
import { TopicActionsSheet } from "@/components/study/topic-actions-sheet";
import { TopicExtras } from "@/components/study/topic-extras";
import { TopicList } from "@/components/study/topic-list";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { Text } from "@/components/ui/text";
import { TabHeader } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { useMistakeSummary } from "@/hooks/mistakes/use-mistake-summary";
import { useProfile } from "@/hooks/study/use-profile";
import { useRecords } from "@/hooks/sync/use-records";
import { useStore } from "@/hooks/sync/use-store";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { finishWrites } from "@/lib/study/topics";
import { completionOf, finishedTopicIds } from "@/shared/study/progress";
import { trackOf } from "@/shared/syllabus/syllabus";
import type { Topic } from "@/shared/syllabus/types";

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const store = useStore();
  const profile = useProfile();
  const progress = useRecords("topicProgress");
  const mistakes = useMistakeSummary()?.openByTopic ?? {};
  const [opened, setOpened] = useState<Topic>();
  const toggle = useCallback(
    ({ id }: Topic, finished: boolean) =>
      void store.write(finishWrites([id], finished)),
    [store],
  );
  if (!profile || !progress) return <LoadingScreen />;

  const { subjects, topics } = trackOf(profile);
  const finishedIds = finishedTopicIds(progress);
  const completion = completionOf(topics, finishedIds);
  const share = completion.percent / 100;

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t("topics.title")}
          caption={`${profile.examType} · ${t("topics.finished", { ...completion })}`}
          action={
            <Text variant="figure" color="primary">
              {format.percent(share)}
            </Text>
          }
        />
      }
    >
      <View className="px-4 pb-4 pt-1">
        <ProgressBar value={share} label={t("topics.progress")} />
      </View>
      <TopicList
        subjects={subjects}
        finishedIds={finishedIds}
        onToggle={toggle}
        besideTopic={(topic) => (
          <TopicExtras
            topic={topic}
            openMistakes={mistakes[topic.id] ?? 0}
            onMore={setOpened}
          />
        )}
      />
      {opened && (
        <TopicActionsSheet
          topic={opened}
          finishedIds={finishedIds}
          openMistakes={mistakes[opened.id] ?? 0}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
