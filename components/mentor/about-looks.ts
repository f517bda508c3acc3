import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { About } from "@/shared/mentor/messages";

export const aboutLooks: Record<
  About["type"] | "anything",
  { icon: IconName; tone: Tone }
> = {
  anything: { icon: "chat-bubble-outline", tone: "primary" },
  topic: { icon: "menu-book", tone: "secondary" },
  task: { icon: "task-alt", tone: "teal" },
  mistake: { icon: "bookmark-border", tone: "rose" },
};
