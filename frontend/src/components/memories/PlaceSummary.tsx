import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import type { ChosenPlace } from "@/store/actions/places";
import { CATEGORY_LABELS } from "@/utils/categories";

import { CategoryDisc } from "./CategoryDisc";

type Props = { place: Pick<ChosenPlace, "name" | "category"> };

export function PlaceSummary({ place: { name, category } }: Props): ReactElement {
  return (
    <ListRow
      leading={<CategoryDisc category={category} />}
      title={name}
      detail={CATEGORY_LABELS[category]}
    />
  );
}
