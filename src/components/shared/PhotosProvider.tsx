import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { readAlbum, type Album, type LazyPhoto } from '../../services/journal/album';
import { useQuery } from './useQuery';

const CHANGES = ['photos'] as const;

const NO_PHOTO: Omit<LazyPhoto, 'id'> = { uri: () => undefined, watch: () => () => {} };

export const PhotosContext = createContext<Album | undefined>(undefined);

/** Photos load apart from their dogs and records, so they hold up neither. */
export function PhotosProvider({ children }: { children: ReactNode }) {
  return <PhotosContext value={useQuery(readAlbum, CHANGES).data}>{children}</PhotosContext>;
}

export const useAlbum = () => useContext(PhotosContext);

export const usePhotoUri = ({ watch, uri } = NO_PHOTO) => useSyncExternalStore(watch, uri);

export const usePortraitUri = (dogId: string) => usePhotoUri(useAlbum()?.portraits.get(dogId));
