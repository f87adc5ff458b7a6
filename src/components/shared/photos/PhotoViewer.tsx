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

type Props = { photo: LazyPhoto; title: string; dog: Dog; onRemove: () => void };

const styles = StyleSheet.create({ unreadable: { margin: 'auto', padding: GUTTER } });

function PhotoViewer({ photo, title, dog, onRemove, close }: Props & { close: () => void }) {
  const uri = usePhotoUri(photo);
  const [size, setSize] = useState<Size | null>();
  const task = useTask();

  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize(null),
    );
  }, [uri]);

  const share = (file: string) =>
    task.run(() => sharePhotoFile(file, `${fileSafe(dog.name)} - Photo`), 'Couldn’t share it.');

  function remove() {
    close();
    onRemove();
  }

  return (
    <Screen
      header={
        <>
          <Text type="heading" style={layout.fill}>
            {title}
          </Text>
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
      {uri && size && <ZoomableImage uri={uri} size={size} label={title} />}
      {(uri === null || size === null) && (
        <Text style={[layout.centered, styles.unreadable]}>
          This photo can’t be read. Its record is not affected.
        </Text>
      )}
    </Screen>
  );
}

/** Shows a photo over the whole screen. The form beneath keeps its contents. */
export function viewPhoto(props: Props): void {
  dismissToast();
  const close = () => dialog.close();
  const dialog = openDialog({
    title: props.title,
    fullScreen: true,
    dismiss: close,
    body: <PhotoViewer {...props} close={close} />,
  });
}
