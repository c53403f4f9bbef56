import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { AlbumList } from "@/components/album/AlbumList";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useJournalState } from "@/hooks/useJournal";
import { useRefresh } from "@/hooks/useRefresh";
import { selectAlbumRows } from "@/store/view/album";

export default memo(function AlbumRoute(): ReactElement {
  const rows = useJournalState(selectAlbumRows);
  const { isRefreshing, refresh } = useRefresh();
  return (
    <Screen
      title="Album"
      scroll={false}
      action={
        <IconButton disc icon="refresh" label="Refresh" disabled={isRefreshing} onPress={refresh} />
      }
      floating={
        rows.length > 0 && (
          <FloatingPlus label="New memory" onPress={() => router.push("/memory/new")} />
        )
      }
    >
      <AlbumList rows={rows} isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
});
