import { useFonts } from "expo-font";
import { ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppFrame } from "@/components/shell/AppFrame";
import { navigationTheme } from "@/components/shell/navigation";
import { SessionRoutes } from "@/components/shell/SessionRoutes";
import { JournalProvider } from "@/hooks/JournalProvider";
import { fontFiles } from "@/theme/fontFiles";

export { CrashNotice as ErrorBoundary } from "@/components/shell/CrashNotice";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  // If a font fails to load, the system's will do.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <JournalProvider>
      <ThemeProvider value={navigationTheme}>
        <AppFrame>{Boolean(fontsLoaded || fontError) && <SessionRoutes />}</AppFrame>
      </ThemeProvider>
    </JournalProvider>
  );
}
