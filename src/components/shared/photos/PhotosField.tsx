import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { openDialog } from '@/components/ui/DialogHost';
import { Screen } from '@/components/ui/Screen';
import { useTask } from '@/components/ui/tasks';
import { Hint, Icon, layout, Text, Touch } from '@/components/ui/themed';
import { dismissToast } from '@/components/ui/Toast';
import { LIMITS } from '@/config/limits';
import { GUTTER, RADIUS } from '@/config/theme';
import { sharePhotoFile } from '@/services/device/photoFiles';
import type { LazyPhoto } from '@/services/journal/album';
import type { Size } from '@/utils/basics/zoom';
import { fileSafe } from '@/utils/documents/page';
import type { Dog } from '@/utils/model/records';
import { usePhotoUri, type RecordPhotos } from './usePhotos';
import { ZoomableImage } from './ZoomableImage';

type Props = { photos: LazyPhoto[]; first: number; dog: Dog; onRemove: (id: string) => void };

const photoTitle = (index: number, { length }: LazyPhoto[]) => `Photo ${index + 1} of ${length}`;

const styles = StyleSheet.create({
  unreadable: { margin: 'auto', padding: GUTTER },
  field: { alignItems: 'center' },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input, overflow: 'hidden' },
});

function Picture({ uri, title }: { uri?: string | null; title: string }) {
  const [size, setSize] = useState<Size | null>();
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        () => setSize(null),
      );
  }, [uri]);
  if (uri && size) return <ZoomableImage uri={uri} size={size} label={title} />;
  return (
    (uri === null || size === null) && (
      <Text style={[layout.centered, styles.unreadable]}>
        This photo can’t be read. Its record is not affected.
      </Text>
    )
  );
}

function PhotoViewer({ photos, first, dog, onRemove, close }: Props & { close: () => void }) {
  const [index, setIndex] = useState(first);
  const photo = photos[index];
  const title = photoTitle(index, photos);
  const uri = usePhotoUri(photo);
  const task = useTask();

  const share = (file: string) =>
    task.run(() => sharePhotoFile(file, `${fileSafe(dog.name)} - Photo`), 'Couldn’t share it.');

  const next = () => setIndex((index + 1) % photos.length);

  function remove() {
    close();
    if (photo) onRemove(photo.id);
  }

  return (
    <Screen
      header={
        <>
          <Text type="heading" style={layout.fill}>
            {title}
          </Text>
          {photos.length > 1 && <Button label="Next" onPress={next} />}
          <Button kind="plain" label="Close" onPress={close} />
        </>
      }
      footer={
        <View style={[layout.wrap, layout.column]}>
          <Button label="Remove" spokenLabel="Remove photo" style={layout.grow} onPress={remove} />
          {uri && (
            <Button
              kind="filled"
              icon="share"
              label="Share"
              spokenLabel="Share photo"
              busy={task.busy}
              style={layout.grow}
              onPress={() => share(uri)}
            />
          )}
        </View>
      }
    >
      <Picture key={index} uri={uri} title={title} />
    </Screen>
  );
}

/** Shows a photo over the whole screen. The form beneath keeps its contents. */
function viewPhoto(props: Props): void {
  dismissToast();
  const close = () => dialog.close();
  const dialog = openDialog({
    title: 'Photos',
    fullScreen: true,
    dismiss: close,
    body: <PhotoViewer {...props} close={close} />,
  });
}

type ThumbnailProps = { photo: LazyPhoto; title: string; onPress: () => void };

function Thumbnail({ photo, title, onPress }: ThumbnailProps) {
  const uri = usePhotoUri(photo);
  return (
    <Touch
      aria-label={uri === null ? `${title}, can’t be read` : title}
      onPress={onPress}
      ground="block"
      style={[layout.round, styles.thumbnail]}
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
