import { api } from "@/lib/api/client";
import type { Attachment } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { pageRoutes } from "@/shared/pages/routes";

/** Page work waits in a queue on the server. */
const PATIENT = { timeoutMs: 60_000 };

/** The id of a stored image that shows the page. A photo is its own only page. */
export async function imageIdOf(
  { fileId, type }: Attachment,
  page: number,
): Promise<string> {
  if (type === "image") return fileId;
  const body = { fileId, page };
  return (await api.call(pageRoutes.fromPdf, { body }, PATIENT)).fileId;
}

export async function questionsOn(
  attachment: Attachment,
  page: number,
): Promise<PickedQuestion[]> {
  const body = { fileId: await imageIdOf(attachment, page) };
  const { questions, passages } = await api.call(
    pageRoutes.read,
    { body },
    PATIENT,
  );
  return questions.map(({ box, number, passage }) => ({
    page,
    number,
    box,
    passage: passage === null ? undefined : passages[passage]?.box,
  }));
}
