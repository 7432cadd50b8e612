import {clear, del, entries, set} from 'idb-keyval';
import type {Bytes} from '../../logbook/bytes';

// What the stand-ins hold outlives a reload of the preview.

const persisted = new Map<string, object>();

export const persist = <Holder extends {state: object}>(
  name: string,
  holder: Holder,
): Holder => {
  Object.assign(holder.state, JSON.parse(localStorage.getItem(name) ?? '{}'));
  persisted.set(name, holder.state);
  return holder;
};

export const savePersisted = (): void =>
  persisted.forEach((state, name) =>
    localStorage.setItem(name, JSON.stringify(state)),
  );

export const clearPersisted = (): Promise<void> => {
  persisted.clear();
  localStorage.clear();
  return clear();
};

/** Files are too big for localStorage, so they are mirrored in IndexedDB. */
export class PersistedFiles extends Map<string, Bytes> {
  async load(): Promise<void> {
    for (const [path, bytes] of await entries<string, Bytes>()) {
      super.set(path, bytes);
    }
  }

  set(path: string, bytes: Bytes): this {
    set(path, bytes);
    return super.set(path, bytes);
  }

  delete(path: string): boolean {
    del(path);
    return super.delete(path);
  }
}
