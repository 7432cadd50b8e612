import {useEffect, useState} from 'react';
import type {Files} from '../services/files';
import {useServices} from './screen';

interface WorkFolders {
  /** False once the screen has closed. */
  isOpen: boolean;
  hold(folder: string): void;
  /** Another screen holds it from here on. */
  handOver(folder: string): void;
  removeAll(): void;
}

const createWorkFolders = (files: Files): WorkFolders => {
  const held = new Set<string>();
  const folders = {
    isOpen: true,
    hold: (folder: string) => {
      held.add(folder);
      // Slow work can end after its screen has closed.
      if (!folders.isOpen) {
        folders.removeAll();
      }
    },
    handOver: (folder: string) => held.delete(folder),
    removeAll: () => {
      held.forEach(folder => files.remove(folder));
      held.clear();
    },
  };
  return folders;
};

/** Removes the work folders that a screen holds when it closes, however it does. */
export const useWorkFolders = (): WorkFolders => {
  const {files} = useServices();
  const [folders] = useState(() => createWorkFolders(files));
  useEffect(() => {
    folders.isOpen = true;
    return () => {
      folders.isOpen = false;
      folders.removeAll();
    };
  }, [folders]);
  return folders;
};
