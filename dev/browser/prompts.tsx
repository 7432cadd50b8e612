import type {FC} from 'react';
import type {Authenticator} from '../../services/authenticator';
import type {Dialogs} from '../../services/dialogs';
import {observable, useObservable} from './observable';

interface Prompt {
  title: string;
  message: string;
  buttons: {label: string; onClick(): void}[];
}

const openPrompt = observable<Prompt | undefined>(undefined);

const prompt = <Answer,>(
  title: string,
  message: string,
  answers: [label: string, answer: Answer][],
): Promise<Answer> =>
  new Promise(resolve => {
    const buttons = answers.map(([label, answer]) => ({
      label,
      onClick: () => {
        openPrompt.set(undefined);
        resolve(answer);
      },
    }));
    openPrompt.set({title, message, buttons});
  });

export const dialogs: Dialogs = {
  tell: ({title, message, dismissLabel}) =>
    prompt(title, message, [[dismissLabel, undefined]]),
  ask: ({title, message, dismissLabel, confirmLabel}) =>
    prompt(title, message, [
      [dismissLabel, false],
      [confirmLabel, true],
    ]),
};

export const authenticator: Authenticator = {
  authenticate: ({title, cancel}) =>
    prompt(title, 'Stand-in for the face, fingerprint or passcode check.', [
      ['Recognise', 'passed'],
      ['Fail', 'failed'],
      ['No passcode set', 'noPasscode'],
      [cancel, 'cancelled'],
    ]),
  hideFromSwitcher: () => {},
};

export const PromptLayer: FC = () => {
  const shown = useObservable(openPrompt);
  return shown ? (
    <div className="scrim">
      <div className="prompt" role="alertdialog" aria-label={shown.title}>
        <strong>{shown.title}</strong>
        <p>{shown.message}</p>
        {shown.buttons.map(({label, onClick}) => (
          <button key={label} onClick={onClick}>
            {label}
          </button>
        ))}
      </div>
    </div>
  ) : null;
};
