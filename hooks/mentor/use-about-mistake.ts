import { useRecord } from "@/hooks/sync/use-records";
import type { About } from "@/shared/mentor/messages";
import { type ResolvedItem, resolveItem } from "@/shared/mistakes/mistake";

/** The mistake that a chat was opened from, if it was, and until that is deleted. */
export function useAboutMistake(about?: About): ResolvedItem | null {
  const id = about?.type === "mistake" ? about.mistakeId : "";
  const item = useRecord("mistakeItem", id);
  const crop = useRecord("mistakeCrop", id);
  return item ? resolveItem(item, crop) : null;
}
