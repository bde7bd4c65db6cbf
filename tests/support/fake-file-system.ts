/** The part of expo-file-system that the app uses, over a map from URI to content. */
export const files = new Map<string, Uint8Array | string>();

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  private listUris() {
    return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => files.delete(uri));
  }
}

export class Directory extends Entry {
  create() {
    if (this.exists) throw new Error(`${this.uri} exists`);
  }
}

export class File extends Entry {
  create() {
    files.set(this.uri, '');
  }

  write(content: Uint8Array) {
    files.set(this.uri, content);
  }
}

export const Paths = { cache: 'cache' };
