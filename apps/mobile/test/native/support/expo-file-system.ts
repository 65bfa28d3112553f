// Stands in for expo-file-system, on a real folder, and refuses what the library refuses:
// jest.mock('expo-file-system', () => require('./support/expo-file-system'))
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

const root = fs.mkdtempSync(join(tmpdir(), 'bike-files-'));

afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

/** Other apps' documents: a content URI and the bytes behind it. They can be copied, but not opened. */
export const contentProvider = new Map();

class Entry {
  constructor(base, ...names) {
    const uri = base.uri ?? base;
    this.path = uri.startsWith('content:') ? null : join(fileURLToPath(uri), ...names);
    this.uri = this.path === null ? uri : pathToFileURL(this.path).href;
    // The library leaves brackets unescaped, and Java's URI then refuses them.
    if (Platform.OS === 'android' && /[[\]|]/.test(names.join()))
      throw new Error('Illegal character in path');
  }
  get name() {
    return basename(this.path ?? this.uri);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  stat() {
    return this.path === null ? undefined : fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stat()?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();
  static pickFileAsync = jest.fn();
  /** Called with the file, then `upload`'s own arguments. */
  static onUpload = jest.fn();

  get exists() {
    return this.stat()?.isFile() ?? contentProvider.has(this.uri);
  }
  get size() {
    return this.stat()?.size ?? 0;
  }
  get extension() {
    return extname(this.name);
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(contentProvider.get(this.uri) ?? fs.readFileSync(this.path));
  }
  async write(content) {
    fs.writeFileSync(this.path, content);
  }
  async copy(destination, { overwrite = false } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    fs.writeFileSync(target.path, await this.bytes(), { flag: overwrite ? 'w' : 'wx' });
    return target;
  }
  async move(destination, options) {
    const { path, uri } = await this.copy(destination, options);
    this.delete();
    Object.assign(this, { path, uri });
  }
  upload(url, options) {
    return File.onUpload(this, url, options);
  }
  open(mode = FileMode.ReadWrite) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      async writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

function folder(name) {
  fs.mkdirSync(join(root, name));
  return new Directory(pathToFileURL(root).href, name);
}

export const Paths = { document: folder('Documents'), cache: folder('Caches'), availableDiskSpace: 2 ** 34 };
