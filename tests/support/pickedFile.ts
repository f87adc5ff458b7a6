/** Text or bytes, as `pickFile` would give them. */
export function asPickedFile(contents) {
  const bytes = Buffer.from(contents);
  return {
    size: bytes.length,
    slice: async (start, end) => bytes.subarray(start, end),
    close() {},
  };
}
