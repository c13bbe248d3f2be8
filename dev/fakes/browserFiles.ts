import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, FileSharer, PhotoStorage } from '../../src/services/fileDevices';

const CACHE_NAME = 'simulated-photos';

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export function createBrowserPhotoStorage(): PhotoStorage {
  const objectUrls = new Map<string, string>();
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

  return {
    async importFile(sourceUri, id) {
      const path = `photos/${id}`;
      const blob = await (await fetch(sourceUri)).blob();
      await (await openCache()).put(`/${path}`, new Response(blob));
      return path;
    },
    async resolveUri(path) {
      const response = await (await openCache()).match(`/${path}`);
      if (!response) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async getSizeBytes(path) {
      const response = await (await openCache()).match(`/${path}`);
      return response ? (await response.blob()).size : 0;
    },
    async readFile(path) {
      const response = await (await openCache()).match(`/${path}`);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async writeFile(name, bytes) {
      await (await openCache()).put(`/photos/${name}`, new Response(bytes.slice()));
      return `photos/${name}`;
    },
    async removeFile(path) {
      await (await openCache()).delete(`/${path}`);
    },
    async listPaths() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
}

/** Downloads the file in place of a share sheet. */
export function createBrowserFileSharer(): FileSharer {
  return {
    async shareFile({ name, mimeType, writeContent }) {
      const chunks: BlobPart[] = [];
      await writeContent((chunk) => chunks.push(chunk.slice()));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },
  };
}
