import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/hooks/sync/use-account";
import { useRecords } from "@/hooks/sync/use-records";
import { useOnline } from "@/hooks/ui/use-online";
import { findQuestionsOfAll } from "@/lib/notebook/find-questions";
import { newestFirst } from "@/shared/notebook/records";

/** Has the questions found on every page that awaits them, whichever screen is open. Draws nothing. */
export function PageReader(): null {
  const notebook = useAccount();
  const isOnline = useOnline();
  const pages = useRecords("notebookPage") ?? [];
  const pageIds = pages
    .filter(({ awaitsReading }) => awaitsReading)
    .sort(newestFirst)
    .map(({ id }) => id);

  useQuery({
    // A new page, or a connection that returns, starts afresh instead of waiting for the next retry.
    queryKey: ["find-questions", isOnline, pageIds],
    queryFn: ({ signal }) =>
      findQuestionsOfAll(notebook, pageIds, signal).then(() => null),
    enabled: isOnline && pageIds.length > 0,
    retry: true,
    gcTime: 0,
  });
  return null;
}
