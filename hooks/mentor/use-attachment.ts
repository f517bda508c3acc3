import { skipToken, useQuery } from "@tanstack/react-query";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import { api } from "@/lib/api/client";
import type { Attachment } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";
import type { PageReading } from "@/shared/pages/reading";
import { pageRoutes } from "@/shared/pages/routes";

/** Page work waits in a queue on the server. */
const PATIENT = { timeoutMs: 60_000 };

/** The id of a stored image that shows the attachment: itself, or a PDF's first page. */
export async function imageIdOf({ fileId, type }: Attachment): Promise<string> {
  if (type === "image") return fileId;
  const body = { fileId, page: 1 };
  return (await api.call(pageRoutes.fromPdf, { body }, PATIENT)).fileId;
}

export function useAttachmentUri(
  attachment: Attachment | null,
): string | undefined {
  const { data } = useQuery({
    queryKey: ["attachment-image", attachment?.fileId],
    queryFn:
      attachment?.type === "pdf" ? () => imageIdOf(attachment) : skipToken,
    staleTime: Infinity,
  });
  return useFileUri(attachment?.type === "image" ? attachment.fileId : data)
    .uri;
}

function choicesIn({ questions, passages }: PageReading): PickedQuestion[] {
  return questions.map(({ box, number, passage }) => ({
    page: 1,
    number,
    box,
    passage: passage === null ? undefined : passages[passage]?.box,
  }));
}

/** The questions on a photo. None while it is being read, or if it cannot be: the whole photo is then asked. */
export function useQuestionChoices(
  attachment: Attachment | null,
): PickedQuestion[] {
  const fileId = attachment?.type === "image" ? attachment.fileId : null;
  const { data } = useQuery({
    queryKey: ["attachment-questions", fileId],
    queryFn: fileId
      ? () => api.call(pageRoutes.read, { body: { fileId } }, PATIENT)
      : skipToken,
    select: choicesIn,
    staleTime: Infinity,
  });
  return data ?? [];
}
