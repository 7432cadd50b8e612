export type AuthResult = 'passed' | 'cancelled' | 'failed' | 'noPasscode';

export interface PromptLabels {
  title: string;
  cancel: string;
}

export interface Authenticator {
  /** Asks for a face, a fingerprint or the device's passcode. Never rejects. */
  authenticate(labels: PromptLabels): Promise<AuthResult>;
  /** Keeps the app's picture out of the system's app switcher. */
  hideFromSwitcher(hidden: boolean): void;
}
