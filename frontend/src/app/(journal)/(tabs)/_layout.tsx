import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactElement } from "react";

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

export default function TabsLayout(): ReactElement {
  const waiting = useJournalState(selectWaitingNoteCount);
  const notesBadge = waiting > 0 && {
    tabBarBadge: waiting,
    tabBarAccessibilityLabel: `Notes, ${waiting} waiting`,
  };

  return (
    <TabFrame value={tabFrame}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" options={tab("Map", "map")} />
        <Tabs.Screen name="album" options={tab("Album", "album")} />
        {/* Built at launch, since its first month takes longer to draw than a tap may. */}
        <Tabs.Screen name="calendar" options={{ ...tab("Calendar", "calendar"), lazy: false }} />
        <Tabs.Screen name="notes" options={{ ...tab("Notes", "notes"), ...notesBadge }} />
        <Tabs.Screen name="settings" options={tab("Settings", "settings")} />
      </Tabs>
    </TabFrame>
  );
}
