import { JSONParser, TokenType } from '@streamparser/json';
import { BACKUP_LIMITS } from '../../config/limits';
import { Refusal } from '../basics/refusal';
import { formatCount } from '../basics/text';

/** A file that is read a piece at a time. */
export type Bytes = { size: number; slice: (start: number, end: number) => Promise<Uint8Array> };

type Visitor = {
  /** A key of the outer object. A list arrives empty, after its items. */
  member: (key: string, value: unknown) => void;
  item?: (list: string, value: unknown, index: number) => void;
  progress?: (share: number) => void;
  /** Ends the scan early. */
  isDone?: () => boolean;
};

const PIECE = 65_536;

export const NOT_A_BACKUP = 'It is not a Dog Health Journal backup.';

/** Passes the parts of one JSON object to `visitor` and keeps none. Throws a Refusal with the cause. */
export async function scan(file: Bytes, visitor: Visitor): Promise<void> {
  const parser = new JSONParser();
  const keys = new Set<unknown>();
  let [started, depth, tokens, records, bytesSinceToken] = [false, 0, 0, 0, 0];

  parser.onToken = ({ token }) => {
    if (!started && token !== TokenType.LEFT_BRACE) throw new Refusal(NOT_A_BACKUP);
    started = true;
    bytesSinceToken = 0;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > BACKUP_LIMITS.depth) {
      throw new Refusal(`It is nested more than ${BACKUP_LIMITS.depth} deep, which no backup is.`);
    }
    if (++tokens > BACKUP_LIMITS.tokensPerRecord) {
      throw new Refusal('It holds a record with far more in it than any in a backup.');
    }
  };

  parser.onValue = ({ key, value, parent, stack }) => {
    if (stack.length === 1) {
      if (keys.has(key)) throw new Refusal('It is damaged: one of its parts comes twice.');
      keys.add(key);
      visitor.member(String(key), value);
    } else if (stack.length === 2 && Array.isArray(parent)) {
      if (++records > BACKUP_LIMITS.records) {
        throw new Refusal(
          `It has more than ${formatCount(BACKUP_LIMITS.records)} records, the most that a backup can hold.`,
        );
      }
      tokens = 0;
      parent.pop();
      visitor.item?.(String(stack[1]?.key), value, Number(key));
    }
  };

  function refuse(error: unknown): never {
    if (error instanceof Refusal) throw error;
    if (!started) throw new Refusal(NOT_A_BACKUP);
    // The parser's decoder throws this kind.
    throw new Refusal(
      (error as Error).name === 'TypeError'
        ? 'Some of its text is damaged, or was not saved as UTF-8.'
        : 'It is damaged: part of it can’t be read as a backup.',
    );
  }

  for (let start = 0; start < file.size; start += PIECE) {
    const end = Math.min(start + PIECE, file.size);
    const piece = await file.slice(start, end);
    try {
      parser.write(piece);
    } catch (error) {
      if (!visitor.isDone?.()) refuse(error);
    }
    if (visitor.isDone?.()) return;
    if ((bytesSinceToken += piece.length) > BACKUP_LIMITS.bytesPerToken) {
      throw new Refusal('It holds a value far longer than any in a backup.');
    }
    visitor.progress?.(end / file.size);
  }
  if (!started) throw new Refusal(file.size > 0 ? NOT_A_BACKUP : 'It is empty.');
  if (!parser.isEnded) throw new Refusal('It is cut short: its end is missing.');
}
