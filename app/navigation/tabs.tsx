import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { mentorTabs } from "@/app/mentor/screens";
import { mistakeTabs } from "@/app/mistakes/screens";
import {
  linksOf,
  screenLayout,
  screensOf,
} from "@/app/navigation/screen-table";
import { TabBar } from "@/app/navigation/tab-bar";
import { TabScene } from "@/app/navigation/tab-scene";
import { studyTabs } from "@/app/study/screens";

const Tab = createBottomTabNavigator();
const tabs = { ...studyTabs, ...mentorTabs, ...mistakeTabs };

function tabLayout(screen: { children: ReactElement }): ReactElement {
  return <TabScene>{screenLayout(screen)}</TabScene>;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {screensOf(tabs).map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}

export const tabScreens = {
  Tabs: { link: { screens: linksOf(tabs) }, component: Tabs },
};
