import { router, useNavigation, useRoute, type Href } from "expo-router";

/** Closes a form. One that was opened by its address has no screen to return to, and goes `home`. */
export function useWayBack(home: Href): () => void {
  const navigation = useNavigation();
  const wasOpenedByAddress = useRoute().path !== undefined;
  return () => {
    // It may have been closed while it saved.
    if (!navigation.isFocused()) return;
    if (wasOpenedByAddress) router.dismissTo(home);
    else navigation.goBack();
  };
}
