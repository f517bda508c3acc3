import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";
import type { ChatParams } from "@/hooks/mentor/use-chat";

export type MentorTabs = { Mentor: undefined };
export const mentorTabs: ScreenTable<MentorTabs> = {
  Mentor: {
    title: "mentor:title",
    link: "mentor",
    component: lazyScreen(async () => (await later()).MentorScreen),
  },
};

function fromJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export type MentorParams = { Conversation: ChatParams | undefined };
export const mentorScreens: ScreenTable<MentorParams> = {
  Conversation: {
    title: "mentor:title",
    link: {
      path: "chat/:threadId?",
      parse: { about: fromJson, attach: fromJson },
      stringify: { about: JSON.stringify, attach: JSON.stringify },
    },
    component: lazyScreen(async () => (await later()).ConversationScreen),
  },
};
