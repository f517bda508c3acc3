import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import { imageIdOf, questionsOn } from "@/lib/mentor/attachment-pages";
import type { Attachment } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";

export function usePageUri(
  attachment: Attachment | null,
  page: number,
): string | undefined {
  const { data } = useQuery({
    queryKey: ["attachment-image", attachment?.fileId, page],
    queryFn:
      attachment?.type === "pdf"
        ? () => imageIdOf(attachment, page)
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
  return useQuery({
    queryKey: ["attachment-questions", attachment?.fileId, page],
    queryFn: attachment ? () => questionsOn(attachment, page) : skipToken,
    staleTime: Infinity,
  });
}
