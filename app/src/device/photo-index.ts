import { useSyncExternalStore } from 'react';

/** Remembers which photos are stored, so that a row needs no file access and sees a download. */
export function createPhotoIndex(listStored: () => Promise<string[]>) {
  const storedIds = new Set<string>();
  const listeners = new Set<() => void>();
  let loading: Promise<void> | undefined;

  const notify = () => listeners.forEach(listener => listener());

  function load(): Promise<void> {
    loading ??= listStored().then(
      photoIds => {
        photoIds.forEach(photoId => storedIds.add(photoId));
        notify();
      },
      (error: unknown) => {
        loading = undefined;
        console.warn(error);
      },
    );
    return loading;
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    void load();
    return () => void listeners.delete(listener);
  }

  return {
    async mark(photoId: string, isStored: boolean): Promise<void> {
      await load();
      if (isStored) storedIds.add(photoId);
      else storedIds.delete(photoId);
      notify();
    },
    useIsStored: (photoId: string | null): boolean =>
      useSyncExternalStore(subscribe, () => photoId !== null && storedIds.has(photoId)),
  };
}
