export type Permission = 'granted' | 'denied' | 'undecided';

export interface System {
  platform: 'ios' | 'android';
  /** Two-letter codes, the most wanted first. */
  preferredLanguages(): string[];
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** On Android, also when a picker or a share sheet covers the app. */
  onBackground(listener: () => void): void;
  /** Only after `onBackground`, not after a system prompt on iOS. */
  onForeground(listener: () => void): void;
}
