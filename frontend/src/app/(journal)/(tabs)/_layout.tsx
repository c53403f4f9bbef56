import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ComponentProps, ReactElement } from "react";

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
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> };
}

// Their routes are memoised, since the router redraws them all on a return to any one.
const TABS = {
  index: tab("Map", "map"),
  album: tab("Album", "album"),
  calendar: tab("Calendar", "calendar"),
  notes: tab("Notes", "notes"),
  settings: tab("Settings", "settings"),
};

const inTab: ComponentProps<typeof Tabs>["screenLayout"] = ({ route, children }) => (
  <Scene>
    <BuiltAhead turn={Object.keys(TABS).indexOf(route.name)}>{children}</BuiltAhead>
  </Scene>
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
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" options={{ ...TABS.index, lazy: true }} />
        <Tabs.Screen name="album" options={TABS.album} />
        <Tabs.Screen name="calendar" options={TABS.calendar} />
        <Tabs.Screen name="notes" options={{ ...TABS.notes, ...notesBadge }} />
        <Tabs.Screen name="settings" options={TABS.settings} />
      </Tabs>
    </TabFrame>
  );
}
