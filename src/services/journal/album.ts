// Photos for the screen. None is read until it is shown, and then it goes to a cache file.
import { read } from '@/services/database/connection';
import { photoDigest } from '@/services/device/crypto';
import { keepPhotoFiles, writePhotoFile } from '@/services/device/photoFiles';
import { groupsOf } from '@/utils/basics/collections';
import { createQueue } from '@/utils/basics/queue';
import type { PhotoLabel } from '@/utils/documents/photoPages';
import { photoUri } from '@/utils/model/dogText';
import { selectJpeg, selectPhotoLabels, type NewPhoto } from './photos';

/** Its URI is undefined until something has watched it, and null if it can't be read. */
export type LazyPhoto = {
  id: string;
  uri: () => string | null | undefined;
  watch: (onLoad: () => void) => () => void;
};

export type Album = {
  /** By the dog's id. */
  portraits: Map<string, LazyPhoto>;
  /** By the care record's id. */
  papers: Map<string, LazyPhoto[]>;
  dogsWithPapers: Set<string>;
};

// A tap's read then waits behind one photo at most, not a screenful.
const oneAtATime = createQueue();

function lazyPhoto(id: string, load: () => Promise<string | null>, cached?: string): LazyPhoto {
  let uri: string | null | undefined = cached;
  let loading: Promise<void> | undefined;
  async function fill() {
    uri = await oneAtATime(load).catch(() => null);
    // After a failure, the next watcher tries again.
    loading = undefined;
  }
  return {
    id,
    uri: () => uri,
    watch(onLoad) {
      let watching = true;
      if (!uri) void (loading ??= fill()).then(() => watching && onLoad());
      return () => (watching = false);
    },
  };
}

// A data URI hands the whole photo to every row that shows it, so it is only for a full disk.
const cache = (digest: string, base64: string) =>
  writePhotoFile(digest, base64).catch(() => photoUri(base64));

async function loadStored(label: PhotoLabel) {
  const base64 = await read((db) => selectJpeg(db, label));
  return base64 && cache(label.digest, base64);
}

export const unsavedPhoto = ({ id, base64 }: NewPhoto) =>
  lazyPhoto(id, async () => cache(await photoDigest(base64), base64));

/** Lists every photo without reading any, and clears the cache of those that are gone. */
export async function readAlbum(): Promise<Album> {
  const labels = await read(selectPhotoLabels);
  const cached = keepPhotoFiles(new Set(labels.map(({ digest }) => digest)));
  const photos = labels.map((label) => ({
    ...label,
    ...lazyPhoto(label.id, () => loadStored(label), cached.get(label.digest)),
  }));
  const portraits = photos.filter(({ recordId }) => recordId === null);
  const papers = photos.filter(({ recordId }) => recordId !== null);
  return {
    portraits: new Map(portraits.map((photo) => [photo.dogId, photo])),
    papers: groupsOf(papers, ({ recordId }) => recordId ?? ''),
    dogsWithPapers: new Set(papers.map(({ dogId }) => dogId)),
  };
}
