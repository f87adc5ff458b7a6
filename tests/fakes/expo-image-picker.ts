import { phone } from './phone';

export const launchImageLibraryAsync = async () =>
  phone.pickedPhoto
    ? { canceled: false, assets: [{ uri: 'file:///picked.heic', width: 0, height: 0 }] }
    : { canceled: true, assets: null };
