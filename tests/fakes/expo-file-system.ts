// The File API over real files.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phone';

export const Paths = {
  get cache() {
    return { uri: pathToFileURL(path.join(phone.folder, 'cache')).href };
  },
};

class Entry {
  constructor(base, name = '') {
    // Android builds a java.net.URI from the path, which these characters break.
    if (/[/\\[\]^|]/.test(name)) throw new Error(`Illegal character in ${name}`);
    this.path = path.join(fileURLToPath(base.uri ?? base), name);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path);
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  /** On Android, a full disk can cut a write short without an error. */
  write(content, { append = false, encoding = 'utf8' } = {}) {
    fs.writeFileSync(this.path, phone.diskFull ? content.slice(0, 1) : content, {
      encoding,
      flag: append ? 'a' : 'w',
    });
  }
  async move(destination, { overwrite = false } = {}) {
    if (!overwrite && fs.existsSync(destination.path))
      throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}
