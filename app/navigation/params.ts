import type { NavigatorScreenParams } from "@react-navigation/native";
import type { AccountParams } from "@/app/account/screens";
import type { MentorParams, MentorTabs } from "@/app/mentor/screens";
import type { MistakeParams, MistakeTabs } from "@/app/mistakes/screens";
import type { MockParams } from "@/app/mocks/screens";
import type { NotebookParams } from "@/app/notebook/screens";
import type { ParentParams } from "@/app/parents/screens";
import type { StudyParams, StudyTabs } from "@/app/study/screens";

export type TabParams = StudyTabs & MentorTabs & MistakeTabs;

type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  StudyParams &
  MentorParams &
  MistakeParams &
  NotebookParams &
  MockParams &
  ParentParams;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` learns the routes
    interface RootParamList extends RootParams {}
  }
}
