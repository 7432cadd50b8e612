import {Navigation, type OptionsTopBarButton} from 'react-native-navigation';
import type {TopBar, TopBarButton} from '../../services/navigator';

const ANDROID_BACK_ID = 'RNN.hardwareBackButton';

const buttonsOf = (id: string, button?: TopBarButton): OptionsTopBarButton[] =>
  button
    ? [
        {
          id,
          text: button.label,
          accessibilityLabel: button.label,
          allCaps: false,
        },
      ]
    : [];

export const setTopBar = (
  screenId: string,
  {title, left, right}: TopBar,
): (() => void) => {
  Navigation.mergeOptions(screenId, {
    topBar: {
      title: {text: title},
      rightButtons: buttonsOf('right', right),
      // An empty list would take away a pushed screen's back button.
      ...(left && {leftButtons: buttonsOf('left', left)}),
    },
  });
  const buttons: Record<string, TopBarButton | undefined> = {
    left,
    right,
    [ANDROID_BACK_ID]: left,
  };
  const subscription =
    Navigation.events().registerNavigationButtonPressedListener(
      ({componentId, buttonId}) => {
        if (componentId === screenId) {
          buttons[buttonId]?.onPress();
        }
      },
    );
  return () => subscription.remove();
};
