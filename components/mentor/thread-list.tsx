import { type ReactElement, useState } from "react";
import { ThreadRow } from "@/components/mentor/thread-row";
import { ThreadSheet } from "@/components/mentor/thread-sheet";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { View } from "@/components/ui/view";
import { useThreads } from "@/hooks/mentor/use-threads";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Thread } from "@/shared/mentor/messages";
import { searchFor } from "@/shared/text/search";

interface ThreadListProps {
  onStart: () => void;
  onOpen: (threadId: string) => void;
}

export function ThreadList({ onStart, onOpen }: ThreadListProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { threads, error, retry } = useThreads();
  const [query, setQuery] = useState("");
  const [edited, setEdited] = useState<Thread>();

  if (!threads) {
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <SkeletonList className="p-4" />
    );
  }
  if (threads.length === 0) {
    return (
      <EmptyState
        icon="forum"
        title={t("threads.none")}
        message={t("threads.noneHint")}
        action={{ label: t("threads.ask"), onPress: onStart }}
      />
    );
  }

  const matches = searchFor(query);
  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          label={t("threads.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        items={threads.filter(({ title, preview }) =>
          matches(`${title} ${preview}`),
        )}
        keyOf={({ id }) => id}
        rowHeight={76}
        renderItem={(item) => (
          <ThreadRow
            thread={item}
            onOpen={() => onOpen(item.id)}
            onEdit={() => setEdited(item)}
          />
        )}
        empty={
          <EmptyState
            icon="search-off"
            title={t("threads.noMatch")}
            message={t("threads.noMatchHint")}
          />
        }
      />
      {edited && (
        <ThreadSheet thread={edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}
