import type {System} from '../../services/system';

interface StandInSystem extends System {
  /** The addresses that were opened, and "settings" for the system's settings. */
  opened: string[];
  goToBackground(): void;
  comeToForeground(): void;
}

export const createSystem = (
  platform: System['platform'],
  languages: string[],
): StandInSystem => {
  const opened: string[] = [];
  let onBackground: (() => void) | undefined;
  let onForeground: (() => void) | undefined;
  return {
    platform,
    opened,
    preferredLanguages: () => languages,
    openSettings: async () => {
      opened.push('settings');
    },
    openUrl: async url => {
      opened.push(url);
    },
    onBackground: listener => {
      onBackground = listener;
    },
    onForeground: listener => {
      onForeground = listener;
    },
    goToBackground: () => onBackground?.(),
    comeToForeground: () => onForeground?.(),
  };
};
