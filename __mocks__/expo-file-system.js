// The phone's files, in memory. Tests read and fill `files`, which maps a URI to its bytes.
const files = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  #contents() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.#contents().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.#contents().forEach((uri) => files.delete(uri));
  }
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    files.set(this.uri, Buffer.alloc(0));
  }

  write(content, { encoding } = {}) {
    files.set(this.uri, Buffer.from(content, encoding));
  }

  open() {
    let offset = 0;
    return {
      readBytes: (length) => files.get(this.uri).subarray(offset, (offset += length)),
      writeBytes: (bytes) => this.write(Buffer.concat([files.get(this.uri), bytes])),
      close() {},
    };
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

module.exports = { Directory, File, Paths: { cache: new Directory('file:///cache') }, files };
