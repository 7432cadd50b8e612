export interface Notice {
  title: string;
  message: string;
  dismissLabel: string;
}

export interface Question extends Notice {
  confirmLabel: string;
  destructive: boolean;
}

/** System alerts. They stay above the lock, so they carry no personal data. */
export interface Dialogs {
  tell(notice: Notice): Promise<void>;
  ask(question: Question): Promise<boolean>;
}
