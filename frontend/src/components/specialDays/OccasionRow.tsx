import { router } from "expo-router";
import type { ReactElement } from "react";

import { yearOf, type Occasion } from "@date-record/core/calendar/specialDays";
import type { PlainDate } from "@date-record/core/scalars";

import { RowCard } from "@/components/calendar/RowCard";
import { Icon } from "@/components/ui/Icon";
import { colors } from "@/theme/tokens";
import { formatCount, formatDate } from "@/utils/format";

import { KINDS } from "./kinds";

type Props = {
  occasion: Occasion;
  /** The calendar day that it is listed under. */ on?: PlainDate;
};

function detailOf({ kind, date, repeatsYearly, isFromProfile }: Occasion, on?: PlainDate): string {
  if (!on) {
    const repeat = isFromProfile ? "From your profiles" : repeatsYearly && "Every year";
    return [formatDate(date), repeat].filter(Boolean).join(" · ");
  }
  const years = yearOf(on) - yearOf(date);
  if (kind !== "anniversary" || years === 0) return "Special day";
  return `${formatCount(years)} ${years === 1 ? "year" : "years"}`;
}

export function OccasionRow({ occasion, on }: Props): ReactElement {
  const { id, kind, title, isFromProfile } = occasion;
  const { icon } = KINDS.find(({ value }) => value === kind)!;
  return (
    <RowCard
      recordId={id}
      leading={<Icon name={icon} size={28} color={colors.gold} />}
      title={title}
      detail={detailOf(occasion, on)}
      onPress={isFromProfile ? undefined : () => router.navigate(`/special-days/${id}`)}
    />
  );
}
