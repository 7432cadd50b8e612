import {Alert} from 'react-native';
import type {Dialogs, Notice, Question} from '../services/dialogs';

// `onDismiss` is Android's Back, a tap outside, or another alert taking over.
export const dialogs: Dialogs = {
  tell: ({title, message, dismissLabel}: Notice): Promise<void> =>
    new Promise(resolve => {
      const close = (): void => resolve();
      Alert.alert(title, message, [{text: dismissLabel, onPress: close}], {
        cancelable: true,
        onDismiss: close,
      });
    }),
  ask: (question: Question): Promise<boolean> =>
    new Promise(resolve => {
      const decline = (): void => resolve(false);
      Alert.alert(
        question.title,
        question.message,
        [
          {text: question.dismissLabel, style: 'cancel', onPress: decline},
          {
            text: question.confirmLabel,
            style: question.destructive ? 'destructive' : 'default',
            onPress: (): void => resolve(true),
          },
        ],
        {cancelable: true, onDismiss: decline},
      );
    }),
};
