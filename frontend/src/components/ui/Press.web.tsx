import type { KeyboardEvent, ReactElement, SyntheticEvent } from "react";
import { View } from "react-native";

import { motion } from "@/theme/tokens";

import type { PressProps } from "./pressProps";

const MARK = { press: "" };

/** A browser draws the pressed state itself, so a touch or a focus redraws nothing. */
export function Press({ onPress, role = "button", disabled, ...rest }: PressProps): ReactElement {
  function onClick(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  // Only a button turns these keys into a click by itself.
  function onKeyDown(event: KeyboardEvent): void {
    const { key, target, currentTarget, repeat } = event;
    if (role === "button" || target !== currentTarget || (key !== "Enter" && key !== " ")) return;
    event.preventDefault();
    if (!repeat) onClick(event);
  }

  const inBrowser = { onClick, onKeyDown, dataSet: MARK };
  return (
    <View
      {...rest}
      {...inBrowser}
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
    />
  );
}

// react-native-web's styles have no `:active`. Only the release is eased, since an animation needs
// a layer of its own, and making one would hold up the tap's answer. Nothing shrinks under a mouse,
// whose click near an edge would then end outside the control.
document.head.appendChild(document.createElement("style")).textContent = `
  [data-press] { touch-action: manipulation; -webkit-tap-highlight-color: transparent; }
  [data-press]:not([aria-disabled]) { cursor: pointer; }
  [data-press]:not([aria-disabled]):active { opacity: ${motion.pressedOpacity}; }
  @media (prefers-reduced-motion: no-preference) and (pointer: coarse) {
    [data-press] { transition: scale ${motion.releaseMs}ms ease-out; }
    [data-press]:not([aria-disabled]):active { scale: ${motion.pressedScale}; transition: none; }
  }`;
