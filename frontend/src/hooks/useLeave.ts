import { useNavigation } from "expo-router";

/**
 * Leaves a screen by `move` once its save has ended. If the user has gone elsewhere meanwhile,
 * `move` would take away the screen that they are on, so this one only drops out of the stack.
 */
export function useLeave(): (move: () => void) => void {
  const navigation = useNavigation();
  return (move) => {
    if (navigation.isFocused()) return move();
    // With a target, a stack pops the screen that asks, and nothing if that is closed already.
    navigation.dispatch({ type: "POP", payload: { count: 1 }, target: navigation.getState()?.key });
  };
}
