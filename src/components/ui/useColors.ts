import { createContext, useContext } from 'react';
import { COLORS } from '@/config/theme';

export const ColorsContext = createContext(COLORS.light);

export const useColors = () => useContext(ColorsContext);
