import { createContext, useContext, type ReactNode } from 'react';
import { readPhotos } from '../../services/journal/dogs';
import { useQuery } from './useQuery';

const CHANGES = ['photos'] as const;

const PhotosContext = createContext<Map<string, string | undefined> | undefined>(undefined);

/** Photos load apart from their dogs, and initials stand in until they have. */
export function PhotosProvider({ children }: { children: ReactNode }) {
  return <PhotosContext value={useQuery(readPhotos, CHANGES).data}>{children}</PhotosContext>;
}

/** Each photo's URI, by its dog's id. */
export const usePhotos = () => useContext(PhotosContext);
