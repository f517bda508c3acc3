import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useChats } from "@/hooks/mentor/use-chats";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import type { Attachment } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";

export function usePageUri(
  attachment: Attachment | null,
  page: number,
): string | undefined {
  const { pages } = useChats();
  const { data } = useQuery({
    queryKey: ["attachment-image", attachment?.fileId, page],
    queryFn:
      attachment?.type === "pdf"
        ? () => pages.imageIdOf(attachment, page)
        : skipToken,
    staleTime: Infinity,
  });
  return useFileUri(attachment?.type === "image" ? attachment.fileId : data)
    .uri;
}

export function useQuestionsOn(
  attachment: Attachment | null,
  page: number,
): UseQueryResult<PickedQuestion[]> {
  const { pages } = useChats();
  return useQuery({
    queryKey: ["attachment-questions", attachment?.fileId, page],
    queryFn: attachment ? () => pages.questionsOn(attachment, page) : skipToken,
    staleTime: Infinity,
  });
}
