import type { FileStorage } from '@/services/adapters/types';

/** File storage in a map. `importFile` stores the source URI's text as the file's content. */
export class MemoryFiles implements FileStorage {
  constructor(readonly contents = new Map<string, Uint8Array>()) {}

  importFile(sourceUri: string, path: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(sourceUri));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.contents.set(path, bytes);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No file exists at ${path}`);
    return bytes;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.contents.has(path);
  }

  getDisplayUri(path: string): string {
    return `file:///documents/${path}`;
  }

  async getUploadBody(path: string): Promise<Blob> {
    return new Blob([(await this.readBytes(path)).slice()]);
  }

  async deleteFile(path: string): Promise<void> {
    this.contents.delete(path);
  }

  async deleteDirectory(directory: string): Promise<void> {
    const paths = [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
    await Promise.all(paths.map((path) => this.deleteFile(path)));
  }
}
