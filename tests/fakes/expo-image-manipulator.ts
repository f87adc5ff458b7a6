// Makes no real picture: the "JPEG" holds its size as text, and grows with its pixels and quality.
// `extent` is absent, since only the web has it.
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

const context = ({ width, height }: Size) => ({
  resize: (to: Parameters<Real.ImageManipulatorContext['resize']>[0]) =>
    context({
      width: to.width ?? Math.round((width * Number(to.height)) / height),
      height: to.height ?? Math.round((height * Number(to.width)) / width),
    }),
  renderAsync: async () => image({ width, height }),
});

export const ImageManipulator = {
  manipulate(source: string | Image) {
    const size = typeof source === 'string' ? phone.pickedPhoto : source;
    if (!size) throw new Error('Could not load the image.');
    return context(size);
  },
};
