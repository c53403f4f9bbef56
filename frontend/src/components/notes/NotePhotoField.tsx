import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoView } from "@/components/photos/PhotoView";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import type { PhotoPicking } from "@/hooks/usePhotoPicking";
import type { PhotoFacts } from "@/store/state/work";
import { radius, space } from "@/theme/tokens";

type Props = {
  photo: PhotoFacts | null;
  onChange: (photo: PhotoFacts | null) => void;
  picking: PhotoPicking;
};

export function NotePhotoField({ photo, onChange, picking }: Props): ReactElement {
  if (photo) {
    return (
      <View>
        <PhotoView photoId={photo.id} size="full" label="The note's photo" style={styles.photo} />
        <IconButton
          disc
          icon="close"
          label="Remove photo"
          onPress={() => onChange(null)}
          style={styles.remove}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        kind="secondary"
        icon="photo"
        label="Add a photo"
        busy={picking.isBusy}
        onPress={() => void picking.pick(1).then(([picked]) => picked && onChange(picked))}
      />
      {picking.problem ? <Banner message={picking.problem} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radius.photo },
  remove: { position: "absolute", top: space.sm, right: space.sm },
});
