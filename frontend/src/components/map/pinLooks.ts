// Imports nothing from React Native, so the Leaflet view can read it too.
import type { Pin, PinKind } from "@/store/view/map";
import { categoryColors, colors } from "@/theme/colors";
import type { IconName } from "@/theme/iconPaths";
import { CATEGORY_LABELS } from "@/utils/categories";
import { formatCount } from "@/utils/format";

/** In points. */
export const PIN_SIZE = { disc: 34, icon: 19, cluster: 42, nameWidth: 124, nameHeight: 20 };

export interface PinLook {
  label: string;
  icon: IconName;
  fill: string;
  ink: string;
}

export function lookOf(kind: PinKind): PinLook {
  const note = { icon: "envelope", ink: colors.text.onAccent } as const;
  if (kind === "noteForMe") return { ...note, label: "Note for you", fill: colors.person.partner };
  if (kind === "myNote") return { ...note, label: "Your note", fill: colors.person.me };
  const label = CATEGORY_LABELS[kind];
  return { label, icon: kind, fill: categoryColors[kind], ink: colors.text.onBright };
}

/** The words under a pin. */
export const captionOf = ({ kind, name }: Pin): string =>
  kind in CATEGORY_LABELS ? name : lookOf(kind).label;

export const spokenPin = ({ kind, name }: Pin): string => `${name}, ${lookOf(kind).label}`;

export const spokenCluster = (count: number): string => `Group of ${formatCount(count)} pins`;
