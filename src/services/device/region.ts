import { getLocales } from 'expo-localization';

export const phoneRegion = () => getLocales()[0].regionCode ?? '';
