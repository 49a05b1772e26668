/** expo-file-system over a map, refusing what its native code refuses. */
export function fakeFileSystem(device: any, step: (what: string, torn?: () => void) => void) {
  const uriOf = (parts: any[]) => parts.map((part) => part.uri ?? part).join('/');
  const keyOf = (uri: string) => uri.replace(`${device.home}/`, '');

  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = uriOf(parts);
    }
    get key() {
      return keyOf(this.uri);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
  }

  class Directory extends Entry {
    create() {}
    get exists() {
      return this.list().length > 0;
    }
    list() {
      const below = [...device.files.keys()].filter((key) => key.startsWith(`${this.key}/`));
      const names = new Set(below.map((key) => key.slice(this.key.length + 1).split('/')[0]));
      return [...names].map((name) =>
        device.files.has(`${this.key}/${name}`) ? new File(this, name) : new Directory(this, name),
      );
    }
  }

  class File extends Entry {
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]+$/, ''));
    }
    get exists() {
      return device.files.has(this.key);
    }
    get size() {
      return device.files.get(this.key)?.length ?? 0;
    }
    async text() {
      return device.files.get(this.key).toString();
    }
    write(content: any, { append = false } = {}) {
      const added = Buffer.from(content);
      const before = (append && device.files.get(this.key)) || Buffer.alloc(0);
      const put = (length: number) =>
        device.files.set(this.key, Buffer.concat([before, added.subarray(0, length)]));
      step('file', () => put(added.length >> 1));
      put(added.length);
    }
    copy(target: File) {
      if (target.exists) throw new Error('The destination exists.');
      target.write(device.files.get(this.key));
    }
    move(target: File) {
      if (target.exists) throw new Error('The destination exists.');
      step('file');
      device.files.set(target.key, device.files.get(this.key));
      device.files.delete(this.key);
    }
    delete() {
      step('file');
      if (!device.files.delete(this.key)) throw new Error('There is no such file.');
    }
  }

  const Paths = {
    document: new Directory(device.home),
    get availableDiskSpace() {
      return device.freeBytes;
    },
  };
  return { File, Directory, Paths, keyOf };
}
