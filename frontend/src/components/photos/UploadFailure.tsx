import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { selectUpload } from "@/store/view/queue";

type Props = {
  photoId: string;
  /** Starts the sentence, such as "Photo 2". */
  name?: string;
};

/** Why a photo's upload stopped, with the retry button. Shows nothing unless it has. */
export function UploadFailure({ photoId, name = "The photo" }: Props): ReactElement | null {
  const space = useSpace();
  const failure = useJournalState((state) => selectUpload(state, photoId)?.failure);
  if (!failure) return null;
  return (
    <Banner
      message={`${name} didn't upload. ${failure}`}
      action={{ label: "Retry upload", onPress: () => void space.retryUpload(photoId) }}
    />
  );
}
