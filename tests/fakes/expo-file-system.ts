// The File API over real files. Whatever reads a whole file at once is absent: a large one exhausts Android's heap.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Real from 'expo-file-system';
import { phone } from './phone';

type Place = { uri: string };

export const FileMode = {
  ReadOnly: 'r' satisfies `${Real.FileMode.ReadOnly}`,
  WriteOnly: 'w' satisfies `${Real.FileMode.WriteOnly}`,
};

export const Paths = {
  get cache() {
    return new Directory(pathToFileURL(path.join(phone.folder, 'cache')).href);
  },
  get availableDiskSpace(): typeof Real.Paths.availableDiskSpace {
    return phone.diskFull ? 0 : 1e10;
  },
};

/** Where iOS puts its copy of a picked file. */
export const INBOX = 'inbox-copy';

const noSpace = () => new Error('write failed: ENOSPC (No space left on device)');

class Entry implements Pick<Real.File & Real.Directory, 'uri' | 'name' | 'exists' | 'delete'> {
  readonly uri: string;

  constructor(base: Place | string, name?: string) {
    const uri = typeof base === 'string' ? base : base.uri;
    // Android builds a java.net.URI from the path, which these characters break.
    if (name && /[/\\[\]^|]/.test(name)) throw new Error(`Illegal character in ${name}`);
    this.uri = name ? pathToFileURL(path.join(fileURLToPath(uri), name)).href : uri;
  }
  /** Only the app's own cache and inbox may be touched. A content:// URI has no path. */
  get path() {
    const file = fileURLToPath(this.uri);
    if (!['cache', INBOX].some((own) => file.startsWith(path.join(phone.folder, own)))) {
      throw new Error(`Missing permission for accessing ${file}`);
    }
    return file;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry implements Pick<Real.Directory, 'create'> {
  create({ idempotent = false }: Real.DirectoryCreateOptions = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File
  extends Entry
  implements Pick<Real.File, 'size' | 'create' | 'write' | 'copy' | 'move'>
{
  private get source() {
    return this.uri.startsWith('content://') && phone.pickedFile
      ? phone.pickedFile.path
      : this.path;
  }
  get size() {
    const isUnknown = this.uri.startsWith('content://') && phone.pickedFile?.sizeUnknown;
    return isUnknown ? 0 : fs.statSync(this.source).size;
  }
  create({ overwrite = false }: Real.FileCreateOptions = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async write(
    content: string | ArrayBuffer | Uint8Array,
    { append, encoding }: Real.FileWriteOptions = {},
  ) {
    await null;
    if (append) throw new Error('On iOS, appending to a full disk ends the app.');
    if (phone.diskFull) throw noSpace();
    fs.writeFileSync(this.path, content as string | Uint8Array, encoding);
  }
  async copy(destination: Place, { overwrite }: Real.RelocationOptions = {}) {
    const target = new File(destination);
    target.create({ overwrite });
    if (phone.diskFull) throw noSpace();
    fs.copyFileSync(this.source, target.path);
  }
  async move(destination: Place, { overwrite }: Real.RelocationOptions = {}) {
    const [from, target] = [this.path, new File(destination)];
    target.create({ overwrite });
    fs.renameSync(from, target.path);
  }
  open(mode?: Real.FileMode): Omit<Real.FileHandle, `${string}Sync`> {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      close: () => fs.closeSync(descriptor),
      async readBytes(length) {
        await null;
        if (length > 8e6) throw new Error('On Android this is one Java array.');
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset = Number(this.offset) + count;
        return bytes.subarray(0, count);
      },
      async writeBytes(bytes) {
        await null;
        if (phone.diskFull) throw noSpace();
        const count = fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
        this.offset = Number(this.offset) + count;
      },
    };
  }
}
