import { iconPaths, type IconName } from "@/theme/iconPaths";
import { colors } from "@/theme/tokens";

export type IconProps = { name: IconName; size?: number; color?: string; filled?: boolean };

export const ICON_SIZE = 24;
export const ICON_BOX = `0 0 ${ICON_SIZE} ${ICON_SIZE}`;

interface IconPath {
  d: string;
  stroke: string;
  fill: string;
  strokeWidth: number;
  strokeLinecap: "round";
  strokeLinejoin: "round";
}

export function pathOf({ name, color = colors.text.main, filled }: IconProps): IconPath {
  return {
    d: iconPaths[name],
    stroke: color,
    fill: filled ? color : "none",
    strokeWidth: 1.8,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };
}
