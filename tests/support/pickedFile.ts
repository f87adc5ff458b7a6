/** Text or bytes, as `pickFile` would give them. */
export function asPickedFile(contents, name = 'backup.json') {
  const bytes = Buffer.from(contents);
  return {
    name,
    size: bytes.length,
    slice: async (start, end) => bytes.subarray(start, end),
    close() {},
  };
}
