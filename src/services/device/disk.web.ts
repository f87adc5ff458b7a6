/** A browser can't say at once how full its storage is. */
export const isDiskFull = () => false;

/** Nor does it give its true quota, so it is asked for the room itself. */
export async function lacksRoom(needed: number): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  try {
    const probe = await (await root.getFileHandle('probe', { create: true })).createWritable();
    await probe.truncate(needed + 1);
    await probe.abort();
    return false;
  } catch (error) {
    return (error as Error).name === 'QuotaExceededError';
  }
}
