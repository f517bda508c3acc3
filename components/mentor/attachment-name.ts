import type { TFunction } from "i18next";
import type { Attachment } from "@/lib/mentor/turns";

export function attachmentName(
  t: TFunction<"mentor">,
  { type, pages, pick }: Attachment,
): string {
  if (pick)
    return pick.number
      ? t("question", { number: pick.number })
      : t("attachment.picked");
  return type === "pdf"
    ? t("attachment.pdf", { count: pages })
    : t("attachment.photo");
}
