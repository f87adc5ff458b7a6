import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { openDialog } from '@/components/ui/DialogHost';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { dismissToast } from '@/components/ui/Toast';
import { useTask } from '@/components/ui/useTask';
import { GUTTER } from '@/config/theme';
import { sharePhotoFile } from '@/services/device/photoFiles';
import type { LazyPhoto } from '@/services/journal/album';
import type { Size } from '@/utils/basics/zoom';
import { fileSafe } from '@/utils/documents/page';
import type { Dog } from '@/utils/model/records';
import { usePhotoUri } from './PhotosProvider';
import { ZoomableImage } from './ZoomableImage';

type Props = { photos: LazyPhoto[]; first: number; dog: Dog; onRemove: (id: string) => void };

export const photoTitle = (index: number, { length }: LazyPhoto[]) =>
  `Photo ${index + 1} of ${length}`;

const styles = StyleSheet.create({ unreadable: { margin: 'auto', padding: GUTTER } });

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
          {photos.length > 1 && (
            <Button
              kind="soft"
              label="Next"
              onPress={() => setIndex((index + 1) % photos.length)}
            />
          )}
          <Button kind="plain" label="Close" onPress={close} />
        </>
      }
      footer={
        <View style={[layout.wrap, layout.column]}>
          <Button
            kind="soft"
            label="Remove"
            spokenLabel="Remove photo"
            style={layout.grow}
            onPress={remove}
          />
          {uri && (
            <Button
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
export function viewPhoto(props: Props): void {
  dismissToast();
  const close = () => dialog.close();
  const dialog = openDialog({
    title: 'Photos',
    fullScreen: true,
    dismiss: close,
    body: <PhotoViewer {...props} close={close} />,
  });
}
