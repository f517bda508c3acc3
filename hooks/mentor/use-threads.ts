import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useChats } from "@/hooks/mentor/use-chats";
import { useIsInView } from "@/hooks/ui/use-is-in-view";
import { api } from "@/lib/api/client";
import type { Thread } from "@/shared/mentor/messages";
import { mentorRoutes } from "@/shared/mentor/routes";

const queryKey = ["mentor", "threads"];

interface Threads {
  threads: Thread[] | undefined;
  error: unknown;
  retry: () => void;
}

/** The server's list; until it comes, and offline, the one that this device saw last. */
export function useThreads(): Threads {
  const chats = useChats();
  const saved = useQuery({
    queryKey: [...queryKey, "saved"],
    queryFn: () => chats.savedThreads.read(),
  });
  const { data, error, refetch } = useQuery({
    queryKey,
    subscribed: useIsInView(),
    queryFn: async ({ signal }) => {
      // A list that was overtaken must not land: it lacks the newest thread, which would be forgotten.
      const threads = await api.call(mentorRoutes.threads, {}, { signal });
      await chats.keepOnly(threads);
      return threads;
    },
  });
  return {
    threads: data ?? saved.data ?? undefined,
    error,
    retry: () => void refetch(),
  };
}

interface ThreadActions {
  rename: (title: string) => Promise<void>;
  remove: () => Promise<void>;
}

export function useThreadActions(id: string): ThreadActions {
  const chats = useChats();
  const queries = useQueryClient();
  return {
    async rename(title) {
      await api.call(mentorRoutes.renameThread, {
        params: { id },
        body: { title },
      });
      chats.conversation(id).state.setState({ title });
      await queries.invalidateQueries({ queryKey });
    },
    async remove() {
      await api.call(mentorRoutes.deleteThread, { params: { id } });
      await chats.forget(id);
      await queries.invalidateQueries({ queryKey });
    },
  };
}
