import * as indexedDb from 'idb-keyval';

import { MemoryFiles } from '@dev/standIns/memoryFiles';

/** Mirrors the files to IndexedDB, so that they survive a reload. */
class BrowserFiles extends MemoryFiles {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  override async importFile(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  override async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await indexedDb.set(path, bytes);
    await super.writeBytes(path, bytes);
  }

  override async deleteFile(path: string): Promise<void> {
    await indexedDb.del(path);
    await super.deleteFile(path);
  }

  override getDisplayUri(path: string): string {
    const bytes = this.contents.get(path) ?? new Uint8Array();
    const url = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, url);
    return url;
  }
}

export async function loadBrowserFiles(): Promise<MemoryFiles> {
  return new BrowserFiles(new Map(await indexedDb.entries<string, Uint8Array>()));
}
