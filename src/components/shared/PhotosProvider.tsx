import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { readPhotos, type LazyPhoto } from '../../services/journal/photos';
import { useQuery } from './useQuery';

const CHANGES = ['photos'] as const;

const NO_PHOTO: LazyPhoto = { uri: () => undefined, watch: () => () => {} };

export const PhotosContext = createContext<Map<string, LazyPhoto> | undefined>(undefined);

/** Photos load apart from their dogs, and initials stand in until they have. */
export function PhotosProvider({ children }: { children: ReactNode }) {
  return <PhotosContext value={useQuery(readPhotos, CHANGES).data}>{children}</PhotosContext>;
}

export function usePhotoUri(dogId: string) {
  const { watch, uri } = useContext(PhotosContext)?.get(dogId) ?? NO_PHOTO;
  return useSyncExternalStore(watch, uri);
}
