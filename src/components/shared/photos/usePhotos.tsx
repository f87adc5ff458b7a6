import {
  createContext,
  useContext,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useQuery } from '@/components/shared/journal/useQuery';
import { useTask } from '@/components/ui/tasks';
import type { PhotoKind } from '@/config/limits';
import { newIdentity } from '@/services/device/crypto';
import { readAlbum, unsavedPhoto, type Album, type LazyPhoto } from '@/services/journal/album';
import { pickPhoto, type NewPhoto, type PhotoChange } from '@/services/journal/photos';

const NO_PHOTO: Omit<LazyPhoto, 'id'> = { uri: () => undefined, watch: () => () => {} };

export const PhotosContext = createContext<Album | undefined>(undefined);

/** Photos load after what the first screen reads, so they hold up nothing. */
export function PhotosProvider({ children }: { children: ReactNode }) {
  const album = useQuery(readAlbum, [], ['photos']).data;
  return <PhotosContext value={album}>{children}</PhotosContext>;
}

export const useAlbum = () => useContext(PhotosContext);

export const usePhotoUri = ({ watch, uri } = NO_PHOTO) => useSyncExternalStore(watch, uri);

export const usePortraitUri = (dogId: string) => usePhotoUri(useAlbum()?.portraits.get(dogId));

/** Picks one photo at a time for a form. */
export function usePhotoPicker(kind: PhotoKind) {
  const task = useTask();
  const arriving = useRef<Promise<unknown>>(null);

  const pick = (unsaved: PhotoChange, take: (base64: string) => void) =>
    task.run(() => {
      arriving.current = pickPhoto(kind, unsaved)
        .then((base64) => base64 && take(base64))
        .finally(() => (arriving.current = null));
      return arriving.current;
    }, 'No photo was added.');

  /** Waits for a photo on its way. False if that failed: the form stays, with its message. */
  const arrived = () =>
    Promise.resolve(arriving.current).then(
      () => true,
      () => false,
    );

  return { pick, arrived, busy: task.busy };
}

type Draft = { added: (NewPhoto & LazyPhoto)[]; removed: string[] };

const UNCHANGED: Draft = { added: [], removed: [] };

const isEdited = ({ added, removed }: Draft) => added.length + removed.length > 0;

/** The photos in a record's form, for `PhotosField`. A new record has no `storedId`, and none. */
export function useRecordPhotos(storedId: string | undefined) {
  const stored = useAlbum()?.papers.get(storedId ?? '') ?? [];
  const picker = usePhotoPicker('paper');
  const [draft, setDraft] = useState(UNCHANGED);
  // A Save that waited for a photo needs the draft as it is afterwards.
  const latest = useRef(draft);

  function update(change: (before: Draft) => Draft) {
    latest.current = change(latest.current);
    setDraft(latest.current);
  }

  function take(base64: string) {
    const photo = { id: newIdentity().id, base64 };
    const shown = { ...photo, ...unsavedPhoto(photo) };
    update(({ added, removed }) => ({ added: [...added, shown], removed }));
  }

  // Once saved, the added ones are among the stored too, while the form slides away.
  const hidden = [...draft.removed, ...draft.added.map(({ id }) => id)];

  return {
    shown: [...stored.filter(({ id }) => !hidden.includes(id)), ...draft.added],
    storedCount: stored.length,
    busy: picker.busy,
    edited: picker.busy || isEdited(draft),
    add: () => picker.pick(draft, take),
    remove: (id: string) =>
      update(({ added, removed }) =>
        added.some((photo) => photo.id === id)
          ? { added: added.filter((photo) => photo.id !== id), removed }
          : { added, removed: [...removed, id] },
      ),
    reset: () => update(() => UNCHANGED),
    /** What to save, if anything, once a photo on its way has come. False if that failed. */
    async settle(): Promise<PhotoChange | undefined | false> {
      if (!(await picker.arrived())) return false;
      return isEdited(latest.current) ? latest.current : undefined;
    },
  };
}

export type RecordPhotos = ReturnType<typeof useRecordPhotos>;
