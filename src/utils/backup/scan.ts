import { BACKUP_LIMITS, BATCH_SIZE } from '@/config/limits';
import { Refusal } from '@/utils/basics/refusal';

/** A file that is read a piece at a time. */
export type Bytes = { size: number; slice: (start: number, end: number) => Promise<Uint8Array> };

type Visitor = {
  /** Whether bytes that are not UTF-8 are let pass. */
  isLenient?: boolean;
  /** Whether this key's array is to be read a few items at a time. */
  isList: (key: string) => boolean;
  /** A key of the outer object. A list arrives empty, after its items. Returning true ends the scan. */
  member: (key: string, value: unknown) => boolean | void;
  items: (key: string, values: unknown[], bytesRead: number) => Promise<void> | void;
};

const PIECE = 65_536;
const INCOMPLETE = -1;

const damaged = () => new Refusal('It is damaged: part of it can’t be read as a backup.');

function endOfString(text: string, opening: number): number {
  for (let at = opening; (at = text.indexOf('"', at + 1)) !== INCOMPLETE;) {
    let before = at - 1;
    while (text[before] === '\\') before--;
    // An even number of backslashes escape only each other.
    if ((at - before) % 2 === 1) return at;
  }
  return INCOMPLETE;
}

/** Finds the comma, colon or bracket after the value at `start`. JSON.parse judges what lies between. */
function endOfValue(text: string, start: number): number {
  let depth = 0;
  for (let at = start; at < text.length; at++) {
    const char = text[at];
    if (char === '"') {
      at = endOfString(text, at);
      if (at === INCOMPLETE) break;
    } else if (char === ',' || char === ':') {
      if (depth === 0) return at;
    } else if (char === '}' || char === ']') {
      if (depth-- === 0) return at;
    } else if ((char === '{' || char === '[') && ++depth > BACKUP_LIMITS.depth) {
      throw new Refusal(`It is nested more than ${BACKUP_LIMITS.depth} deep, which no backup is.`);
    }
  }
  return INCOMPLETE;
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw damaged();
  }
}

/** Passes the parts of one JSON object to `visitor` and keeps none. Throws a Refusal with the cause. */
export async function scan(file: Bytes, visitor: Visitor): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: !visitor.isLenient });
  let bytesRead = 0;
  /** What has been read from the file and not yet taken. */
  let text = '';

  async function readMore() {
    if (bytesRead === file.size) throw new Refusal('It is cut short: its end is missing.');
    if (text.length > BACKUP_LIMITS.valueLength) {
      throw new Refusal('It holds a value far longer than any in a backup.');
    }
    // Doubling what is held keeps a photo from being searched many times over.
    const end = Math.min(bytesRead + Math.max(PIECE, text.length), file.size);
    const piece = await file.slice(bytesRead, end);
    bytesRead = end;
    try {
      text += decoder.decode(piece, { stream: true });
    } catch {
      throw new Refusal('Some of its text is damaged, or was not saved as UTF-8.');
    }
  }

  /** The next character that is not white space. */
  async function peek() {
    while (!(text = text.trimStart()) && bytesRead < file.size) await readMore();
    return text[0];
  }

  async function takeSign(...expected: string[]) {
    const sign = await peek();
    if (!sign) await readMore();
    if (!sign || !expected.includes(sign)) throw damaged();
    text = text.slice(1);
    return sign;
  }

  /** Takes one value, and up to `most` if commas join it to more that have been read. */
  async function takeValues(most: number): Promise<unknown[]> {
    let end: number;
    while ((end = endOfValue(text, 0)) === INCOMPLETE) await readMore();
    let count = 1;
    for (; count < most && text[end] === ','; count++) {
      const next = endOfValue(text, end + 1);
      if (next === INCOMPLETE) break;
      end = next;
    }
    const values = parse(`[${text.slice(0, end)}]`) as unknown[];
    if (values.length !== count) throw damaged();
    text = text.slice(end);
    return values;
  }

  async function takeList(key: string) {
    await takeSign('[');
    if ((await peek()) === ']') return takeSign(']');
    do {
      const values = await takeValues(BATCH_SIZE);
      await visitor.items(key, values, bytesRead - text.length);
    } while ((await takeSign(',', ']')) === ',');
  }

  const keys = new Set<string>();
  await takeSign('{');
  do {
    const [key] = await takeValues(1);
    if (typeof key !== 'string') throw damaged();
    if (keys.has(key)) throw new Refusal('It is damaged: one of its parts comes twice.');
    if (keys.add(key).size > BACKUP_LIMITS.keys) {
      throw new Refusal('It has far more parts than any backup.');
    }
    await takeSign(':');
    const isList = visitor.isList(key) && (await peek()) === '[';
    if (isList) await takeList(key);
    const [value] = isList ? [[]] : await takeValues(1);
    if (visitor.member(key, value)) return;
  } while ((await takeSign(',', '}')) === ',');
  if (await peek()) throw damaged();
}
