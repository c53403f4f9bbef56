import { router, useNavigation, useRoute, type Href } from "expo-router";

import { useLeave } from "./useLeave";

/** Closes a form. One that was opened by its address has no screen to return to, and goes `home`. */
export function useWayBack(home: Href): () => void {
  const navigation = useNavigation();
  const wasOpenedByAddress = useRoute().path !== undefined;
  const leave = useLeave();
  return () => leave(() => (wasOpenedByAddress ? router.dismissTo(home) : navigation.goBack()));
}
