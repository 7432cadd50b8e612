import {Navigation} from 'react-native-navigation';
import type {Navigator} from '../../services/navigator';

export const onVisibilityChange: Navigator['onVisibilityChange'] = (
  screenId,
  listener,
) => {
  const tell =
    (isVisible: boolean) =>
    ({componentId}: {componentId: string}): void => {
      if (componentId === screenId) {
        listener(isVisible);
      }
    };
  const subscriptions = [
    Navigation.events().registerComponentWillAppearListener(tell(true)),
    Navigation.events().registerComponentDidAppearListener(tell(true)),
    Navigation.events().registerComponentDidDisappearListener(tell(false)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};
