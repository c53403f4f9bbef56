import type { Category } from "@date-record/core/records/fields";

export const CATEGORY_LABELS: Record<Category, string> = {
  restaurant: "Restaurant",
  cafe: "Cafe",
  attraction: "Attraction",
  travel: "Travel",
  bar: "Bar",
  park: "Park",
  other: "Other",
};
