import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { readAlbum, type Album, type LazyPhoto } from '@/services/journal/album';
import { useQuery } from './useQuery';

const CHANGES = ['photos'] as const;

const NO_PHOTO: Omit<LazyPhoto, 'id'> = { uri: () => undefined, watch: () => () => {} };

export const PhotosContext = createContext<Album | undefined>(undefined);

/** Photos load once the journal `isOpen`, after what the first screen reads, so they hold up nothing. */
export function PhotosProvider({ isOpen, children }: { isOpen: boolean; children: ReactNode }) {
  const album = useQuery(readAlbum, CHANGES, isOpen).data;
  return <PhotosContext value={album}>{children}</PhotosContext>;
}

export const useAlbum = () => useContext(PhotosContext);

export const usePhotoUri = ({ watch, uri } = NO_PHOTO) => useSyncExternalStore(watch, uri);

export const usePortraitUri = (dogId: string) => usePhotoUri(useAlbum()?.portraits.get(dogId));
