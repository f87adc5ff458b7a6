import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { useQuery } from '@/components/shared/journal/useQuery';
import { readAlbum, type Album, type LazyPhoto } from '@/services/journal/album';

const CHANGES = ['photos'] as const;

const NO_PHOTO: Omit<LazyPhoto, 'id'> = { uri: () => undefined, watch: () => () => {} };

export const PhotosContext = createContext<Album | undefined>(undefined);

/** Photos load after what the first screen reads, so they hold up nothing. */
export function PhotosProvider({ children }: { children: ReactNode }) {
  const album = useQuery(readAlbum, CHANGES).data;
  return <PhotosContext value={album}>{children}</PhotosContext>;
}

export const useAlbum = () => useContext(PhotosContext);

export const usePhotoUri = ({ watch, uri } = NO_PHOTO) => useSyncExternalStore(watch, uri);

export const usePortraitUri = (dogId: string) => usePhotoUri(useAlbum()?.portraits.get(dogId));
