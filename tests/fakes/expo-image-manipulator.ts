// Makes no real picture: the "JPEG" holds its size as text, and grows with its pixels and quality.
import { phone } from './phone';

export const SaveFormat = { JPEG: 'jpeg' };

const image = (width, height) => ({
  width,
  height,
  async saveAsync({ format, compress, base64 }) {
    const bytes = Buffer.alloc(
      Math.ceil(width * height * compress * (phone.pickedPhoto.bytesPerPixel ?? 0.01)),
      ' ',
    );
    bytes.write(`${format === 'jpeg' ? '\xff\xd8\xff' : 'PNG'}${width}x${height}`, 'latin1');
    return { width, height, base64: base64 ? bytes.toString('base64') : undefined };
  },
});

const context = ({ width, height }) => ({
  resize: (to) =>
    context({
      width: to.width ?? Math.round((width * to.height) / height),
      height: to.height ?? Math.round((height * to.width) / width),
    }),
  renderAsync: async () => image(width, height),
});

export const ImageManipulator = {
  manipulate: (source) => context(typeof source === 'string' ? phone.pickedPhoto : source),
};
