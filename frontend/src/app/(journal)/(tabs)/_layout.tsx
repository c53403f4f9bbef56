import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ComponentProps, ReactElement } from "react";
import { Platform } from "react-native";

import { BrowserScenes } from "@/components/shell/BrowserScenes";
import { BuiltAhead } from "@/components/shell/BuiltAhead";
import { Scene } from "@/components/shell/Scene";
import { TabBar } from "@/components/shell/TabBar";
import { RefusedChangeCard } from "@/components/sync/RefusedChangeCard";
import { SyncStrip } from "@/components/sync/SyncStrip";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TabFrame } from "@/components/ui/layout";
import { useJournalState } from "@/hooks/useJournal";
import { selectWaitingNoteCount } from "@/store/view/notes";

const tabFrame = {
  notices: (
    <>
      <SyncStrip />
      <RefusedChangeCard />
    </>
  ),
};

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} color={color as string} /> };
}

// Their routes are memoised, since the router redraws them all on a return to any one.
const TABS = {
  index: tab("Map", "map"),
  album: tab("Album", "album"),
  calendar: tab("Calendar", "calendar"),
  notes: tab("Notes", "notes"),
  settings: tab("Settings", "settings"),
};

/** The map is too heavy to build for nothing, and most launches open on it. */
const BUILDING_ORDER = ["album", "calendar", "notes", "settings"];

const inTab: ComponentProps<typeof Tabs>["screenLayout"] = ({ route, children }) => (
  <Scene>
    <BuiltAhead turn={BUILDING_ORDER.indexOf(route.name) + 1}>{children}</BuiltAhead>
  </Scene>
);

const inBrowser: ComponentProps<typeof Tabs>["layout"] = (navigator) => (
  <>
    <BrowserScenes {...navigator} />
    <TabBar {...(navigator as unknown as ComponentProps<typeof TabBar>)} />
  </>
);

export default function TabsLayout(): ReactElement {
  const waiting = useJournalState(selectWaitingNoteCount);
  const notesBadge = waiting > 0 && {
    tabBarBadge: waiting,
    tabBarAccessibilityLabel: `Notes, ${waiting} waiting`,
  };

  return (
    <TabFrame value={tabFrame}>
      <Tabs
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={inTab}
        layout={Platform.OS === "web" ? inBrowser : undefined}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" options={TABS.index} />
        <Tabs.Screen name="album" options={TABS.album} />
        <Tabs.Screen name="calendar" options={TABS.calendar} />
        <Tabs.Screen name="notes" options={{ ...TABS.notes, ...notesBadge }} />
        <Tabs.Screen name="settings" options={TABS.settings} />
      </Tabs>
    </TabFrame>
  );
}
