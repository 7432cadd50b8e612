import {clear, del, entries, set} from 'idb-keyval';
import type {Bytes} from '../../logbook/backup/bytes';

// What the stand-ins hold outlives a reload of the preview.

const remembered = new Map<string, object>();

export const remember = <Holder extends {state: object}>(
  name: string,
  holder: Holder,
): Holder => {
  Object.assign(holder.state, JSON.parse(localStorage.getItem(name) ?? '{}'));
  remembered.set(name, holder.state);
  return holder;
};

export const storeRemembered = (): void =>
  remembered.forEach((state, name) =>
    localStorage.setItem(name, JSON.stringify(state)),
  );

export const forgetEverything = (): Promise<void> => {
  remembered.clear();
  localStorage.clear();
  return clear();
};

/** Files are too big for localStorage, so they are mirrored in IndexedDB. */
export class RememberedFiles extends Map<string, Bytes> {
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
