import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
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
import { useHasLaunched } from "@/components/ui/load-later";

const inBrowser = Platform.OS === "web";
const Tab = createBottomTabNavigator();
const tabs = { ...studyTabs, ...mentorTabs, ...mistakeTabs };

function tabLayout(screen: { children: ReactElement }): ReactElement {
  return <TabScene>{screenLayout(screen)}</TabScene>;
}

function Tabs(): ReactElement {
  // A browser lays out the other tabs once it has time, so that the first tap on one is as quick as the rest.
  const lazy = useHasLaunched((launched) => !(launched && inBrowser));
  return (
    <Tab.Navigator
      backBehavior={inBrowser ? "fullHistory" : "history"}
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, lazy }}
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
