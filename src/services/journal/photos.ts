import { photoUri } from '../../utils/model/dogText';
import { createQueue } from '../../utils/basics/queue';
import { read } from '../database/connection';
import { photosTable } from '../database/tables';
import { keepPhotoFiles, writePhotoFile } from '../device/photoFiles';

/** A photo that is read only once something watches it. Until then, it may have no URI. */
export type LazyPhoto = {
  uri: () => string | undefined;
  watch: (onLoad: () => void) => () => void;
};

// A tap's read then waits behind one photo at most, not a screenful.
const oneAtATime = createQueue();

async function loadUri(dogId: string, digest: string) {
  const [photo] = await read((db) =>
    photosTable.select(db, 'WHERE recordId IS NULL AND dogId = ? AND digest = ?', dogId, digest),
  );
  // A data URI hands the whole photo to every row that shows it, so it is only for a full disk.
  return photo && writePhotoFile(digest, photo.base64).catch(() => photoUri(photo.base64));
}

function lazyPhoto(dogId: string, digest: string, uri?: string): LazyPhoto {
  let loading: Promise<unknown> | undefined;
  return {
    uri: () => uri,
    watch(onLoad) {
      let watching = true;
      if (!uri) {
        loading ??= oneAtATime(() => loadUri(dogId, digest)).then(
          (loaded) => (uri = loaded),
          // The initial stands in, and the next watcher tries again.
          () => (loading = undefined),
        );
        void loading.then(() => watching && onLoad());
      }
      return () => (watching = false);
    },
  };
}

/** Each photo by its dog's id, without reading any. It clears the cache of those that are gone. */
export async function readPhotos(): Promise<Map<string, LazyPhoto>> {
  const photos = await read((db) =>
    db.getAllAsync<{ id: string; digest: string }>(
      'SELECT dogId AS id, digest FROM photos WHERE recordId IS NULL',
      [],
    ),
  );
  const cached = keepPhotoFiles(new Set(photos.map(({ digest }) => digest)));
  return new Map(photos.map(({ id, digest }) => [id, lazyPhoto(id, digest, cached.get(digest))]));
}
