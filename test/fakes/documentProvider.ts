/**
 * expo-file-system's classes over an Android document provider with opaque ids. As in the library,
 * `name` is the URI's last segment, and a missing directory lists as empty.
 */
const ROOT_URI = 'content://org.example.documents/tree/1/';

interface Document {
  parentUri: string | null;
  displayName: string;
  /** Null for a directory. */
  bytes: Uint8Array | null;
}

export const documents = new Map<string, Document>();

class Entry {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }
  get name() {
    return decodeURIComponent(this.uri).split('/').findLast(Boolean);
  }
  get exists() {
    return documents.has(this.uri);
  }
  delete() {
    if (!documents.delete(this.uri)) throw new Error('Unable to delete file or directory');
  }
}

export class File extends Entry {
  get size() {
    return documents.get(this.uri)?.bytes.length ?? null;
  }
  write(content: string | Uint8Array) {
    documents.get(this.uri).bytes = new Uint8Array(Buffer.from(content));
  }
  async bytes() {
    return documents.get(this.uri).bytes;
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
}

function createDocument(parentUri: string, displayName: string, bytes: Uint8Array | null) {
  const uri = `${parentUri.split('document/')[0]}document/${documents.size}${bytes ? '' : '/'}`;
  documents.set(uri, { parentUri, displayName, bytes });
  return uri;
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  list() {
    return [...documents]
      .filter(([, { parentUri }]) => parentUri === this.uri)
      .map(([uri, { bytes }]) => (bytes ? new File(uri) : new Directory(uri)));
  }
  createFile(name: string) {
    return new File(createDocument(this.uri, name, new Uint8Array()));
  }
  createDirectory(name: string) {
    return new Directory(createDocument(this.uri, name, null));
  }
}

/** Empties the provider, and makes the picker return its root directory. */
export function resetProvider(rootUri = ROOT_URI) {
  documents.clear();
  documents.set(rootUri, { parentUri: null, displayName: 'Root', bytes: null });
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(rootUri));
}
