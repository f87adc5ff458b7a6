import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { LIMITS } from '@/config/limits';
import { RADIUS } from '@/config/theme';
import type { LazyPhoto } from '@/services/journal/album';
import type { Dog } from '@/utils/model/records';
import { usePhotoUri } from './PhotosProvider';
import { photoTitle, viewPhoto } from './PhotoViewer';
import type { RecordPhotos } from './usePhotos';

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input, overflow: 'hidden' },
});

type ThumbnailProps = { photo: LazyPhoto; title: string; onPress: () => void };

function Thumbnail({ photo, title, onPress }: ThumbnailProps) {
  const colors = useColors();
  const uri = usePhotoUri(photo);
  return (
    <Touch
      aria-label={uri === null ? `${title}, can’t be read` : title}
      onPress={onPress}
      style={[layout.round, styles.thumbnail, { backgroundColor: colors.block }]}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} style={styles.thumbnail} />
      ) : (
        <Icon name={uri === null ? 'alert' : 'photo'} color={uri === null ? 'caution' : 'muted'} />
      )}
    </Touch>
  );
}

/** A record's photos of papers. It takes one line while there is none. */
export function PhotosField({ dog, photos }: { dog: Dog; photos: RecordPhotos }) {
  const { shown, busy, add, remove } = photos;
  return (
    <View style={[layout.wrap, styles.field]}>
      {shown.map((photo, first) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          title={photoTitle(first, shown)}
          onPress={() => viewPhoto({ photos: shown, first, dog, onRemove: remove })}
        />
      ))}
      {shown.length < LIMITS.photosPerRecord ? (
        <Button kind="plain" icon="photo" label="Add photo" busy={busy} onPress={add} />
      ) : (
        <Hint>A record holds up to {LIMITS.photosPerRecord} photos.</Hint>
      )}
      {shown.length === 0 && <Hint>of a certificate or label</Hint>}
    </View>
  );
}
