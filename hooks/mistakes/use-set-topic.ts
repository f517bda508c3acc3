import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useCache } from "@/hooks/sync/use-cache";
import { deviceCopy } from "@/lib/store/device-copy";
import { findTopic } from "@/shared/syllabus/syllabus";

const KEY = "mistakes.recentTopics";
const KEPT = 3;

interface TopicSetter {
  /** Topics or subjects that were chosen on this device, the last one first. */
  recent: readonly string[];
  /** `id` is a topic's, or a subject's alone. */
  setTopic(mistakeIds: readonly string[], id: string): void;
}

export function useSetTopic(): TopicSetter {
  const { edit } = useMistakeEdits();
  const saved = deviceCopy<string[]>(useCache(), KEY);
  const queries = useQueryClient();
  const { data: recent = [] } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await saved.read()) ?? [],
    staleTime: Infinity,
  });
  return {
    recent,
    setTopic(mistakeIds, id) {
      const topic = findTopic(id);
      edit(mistakeIds, {
        subjectId: topic?.subjectId ?? id,
        topicId: topic?.id ?? null,
      });

      const ids = [...new Set([id, ...recent])].slice(0, KEPT);
      queries.setQueryData([KEY], ids);
      void saved.write(ids);
    },
  };
}
