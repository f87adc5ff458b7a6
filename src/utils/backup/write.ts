import { Refusal } from '@/utils/basics/refusal';
import type { Fields } from '@/utils/model/lists';
import { addTo, excessOf, NO_SIZE } from './format';

export type Append = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/** Writes one JSON object a few records at a time. It refuses to grow past what can be restored. */
export function createWriter(append: Append) {
  const encoder = new TextEncoder();
  const size = { ...NO_SIZE };

  async function write(text: string) {
    const bytes = encoder.encode(text);
    size.bytes += bytes.length;
    const excess = excessOf(size);
    if (excess) {
      throw new Refusal(
        `The journal has more than ${excess}, the most that a backup can hold. Export the papers of a dog that you no longer need here, delete that dog, then try again.`,
      );
    }
    await append(bytes);
  }

  return {
    begin: (head: Fields) => write(JSON.stringify(head).slice(0, -1)),
    async list(name: string, fill: (add: (records: Fields[]) => Promise<void>) => Promise<void>) {
      let comma = '';
      await write(`,"${name}":[`);
      await fill(async (records) => {
        if (records.length === 0) return;
        addTo(size, name, records);
        await write(comma + JSON.stringify(records).slice(1, -1));
        comma = ',';
      });
      await write(']');
    },
    end: (isWhole: boolean) => write(isWhole ? '}' : ',"partial":true}'),
  };
}
