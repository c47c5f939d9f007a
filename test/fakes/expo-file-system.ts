// A mock of the library. Like it, the mock throws when an operation needs a missing path.
import { posix } from 'node:path';

/** The size of each file, and null for each directory. */
export const sizesByUri = new Map();

function requireExisting(uri) {
  if (!sizesByUri.has(uri)) throw new Error(`${uri} does not exist`);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = posix.basename(this.uri);
  }
  get exists() {
    return sizesByUri.has(this.uri);
  }
  get size() {
    return sizesByUri.get(this.uri);
  }
  create() {
    sizesByUri.set(this.uri, null);
  }
  delete() {
    requireExisting(this.uri);
    sizesByUri.delete(this.uri);
  }
  list() {
    requireExisting(this.uri);
    const childUris = [...sizesByUri.keys()].filter((uri) => posix.dirname(uri) === this.uri);
    return childUris.map((uri) => new Entry(uri));
  }
  async move(destination) {
    requireExisting(posix.dirname(destination.uri));
    sizesByUri.set(destination.uri, this.size);
    this.delete();
  }
}
Entry.prototype.upload = jest.fn();
Entry.downloadFileAsync = jest.fn();

export { Entry as Directory, Entry as File };
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
