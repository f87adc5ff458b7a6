// Makes no real picture: the "JPEG" holds its size as text, and grows with its pixels and quality.
// The transforms are absent: the app uses only `extent`, which only the web has.
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type * as Real from 'expo-image-manipulator';
import { libraryFile, phone } from './phone';

type Image = Pick<Real.ImageRef, 'width' | 'height' | 'saveAsync'>;
type Size = Pick<Image, 'width' | 'height'>;

export const SaveFormat = { JPEG: 'jpeg' satisfies `${Real.SaveFormat.JPEG}` };

const image = ({ width, height }: Size): Image => ({
  width,
  height,
  async saveAsync({ format, compress = 1, base64 } = {}) {
    const bytes = Buffer.alloc(
      Math.ceil(width * height * compress * (phone.pickedPhoto?.bytesPerPixel ?? 0.01)),
      ' ',
    );
    bytes.write(`${format === 'jpeg' ? '\xff\xd8\xff' : 'PNG'}${width}x${height}`, 'latin1');
    const file = libraryFile('ImageManipulator', 'jpg');
    writeFileSync(file, bytes);
    const uri = pathToFileURL(file).href;
    return { uri, width, height, base64: base64 ? bytes.toString('base64') : undefined };
  },
});

export const ImageManipulator = {
  manipulate: (_uri: string, { maxWidth, maxHeight }: Real.ImageLoadOptions = {}) => ({
    async renderAsync() {
      if (!phone.pickedPhoto) throw new Error('Could not load the image.');
      const { width, height } = phone.pickedPhoto;
      const scale = Math.min(1, (maxWidth ?? width) / width, (maxHeight ?? height) / height);
      return image({ width: Math.round(width * scale), height: Math.round(height * scale) });
    },
  }),
};
