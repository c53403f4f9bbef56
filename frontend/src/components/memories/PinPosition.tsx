import type { ReactElement } from "react";

import type { PhotoMetadata } from "@date-record/core/photos/metadata";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { SearchOrigin } from "@/hooks/useSearchOrigin";
import { colors } from "@/theme/tokens";
import { formatPosition } from "@/utils/format";

import { OriginNotice } from "./OriginNotice";

type Props = { origin: SearchOrigin; photos: readonly PhotoMetadata[] };

/** Where a place named by hand will be pinned. */
export function PinPosition({ origin, photos }: Props): ReactElement {
  const { position, source } = origin;
  const title = source === "photo" ? "Where your photo was taken" : "Where you are now";
  return (
    <>
      <Card eyebrow="Pin">
        <ListRow
          icon="pin"
          iconColor={colors.accent.icon}
          title={position ? title : "No position yet"}
          detail={position ? formatPosition(position) : "A pin needs your location or a photo's."}
        />
      </Card>
      <OriginNotice origin={origin} photos={photos} />
    </>
  );
}
