import { PortalProvider } from "@gorhom/portal";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage from "react-native-flash-message";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ConfirmProvider } from "@/components/ui/ConfirmProvider";
import { Glow } from "@/components/ui/Glow";
import { size } from "@/theme/tokens";

import { Toast } from "./Toast";

type Props = { children: ReactNode };

/** A phone-width column on the app's ground, with the hosts of sheets, dialogs and toasts. */
export function AppFrame({ children }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <Glow />
      <View style={styles.column}>
        <ConfirmProvider>
          <PortalProvider>{children}</PortalProvider>
        </ConfirmProvider>
        {/* Takes no touches, so the header under a toast stays usable. */}
        <View aria-live="polite" style={styles.toasts}>
          {/* Its own exit animation ends by clearing the toast, even one that came meanwhile. */}
          <FlashMessage position="top" animated={false} MessageComponent={Toast} />
        </View>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: size.column, overflow: "hidden" },
  toasts: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
