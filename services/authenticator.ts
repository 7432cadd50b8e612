export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'noPasscode';

export interface PromptLabels {
  title: string;
  cancel: string;
}

export interface Authenticator {
  /** Asks for a face, a fingerprint or the device's passcode. Never rejects. */
  checkOwner(labels: PromptLabels): Promise<OwnerCheck>;
  /** Keeps the app's picture out of the system's app switcher. */
  hideFromSwitcher(hidden: boolean): void;
}
