import type { Keychain, PhotoFiles } from '../../src';

export function memoryKeychain(): Keychain & { token: string | null } {
  return {
    token: null,
    async read() {
      return this.token;
    },
    async save(token) {
      this.token = token;
    },
    async clear() {
      this.token = null;
    },
  };
}

export function memoryPhotoFiles(): PhotoFiles & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    list: async () => [...files.keys()],
    remove: async id => void files.delete(id),
    store: async (id, jpeg) => void files.set(id, Buffer.from(jpeg)),
    async uploadPart(id) {
      const bytes = files.get(id);
      return bytes ? new File([new Uint8Array(bytes)], `${id}.jpg`, { type: 'image/jpeg' }) : null;
    },
  };
}
