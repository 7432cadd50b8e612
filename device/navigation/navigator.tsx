import {BackHandler, type ImageURISource} from 'react-native';
import {
  type Layout,
  Navigation,
  type NavigationProps,
  type OptionsBottomTab,
  type OptionsTopBarButton,
} from 'react-native-navigation';
import type {
  Navigator,
  Route,
  Tab,
  TabName,
  TopBarButton,
} from '../../services/navigator';
import {defaultOptions, lockOptions, modalOptions} from './options';

const TABS_ID = 'tabs';
const TAB_ICON_SIZE = 24;
const ANDROID_BACK_ID = 'RNN.hardwareBackButton';

let idCount = 0;
const newId = (): string => `screen.${++idCount}`;

const stackIdOf = (tab: TabName): string => `stack.${tab}`;

const layoutOf = (
  route: Route,
  id: string = newId(),
): Pick<Layout, 'component'> => ({
  component: {id, name: route.screen, passProps: {route}},
});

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

export const createNavigator = (
  drawIcon: (icon: Tab['icon'], size: number) => ImageURISource,
): Navigator => {
  // The first screen of each open modal, the topmost last.
  let modalIds: string[] = [];
  let lockId: string | undefined;

  // JavaScript is asked first, so while locked Back reaches no screen.
  BackHandler.addEventListener('hardwareBackPress', () => lockId !== undefined);

  const tabOptions = ({screen, title, icon}: Tab): OptionsBottomTab => ({
    text: title,
    icon: drawIcon(icon, TAB_ICON_SIZE),
    testID: `tab.${screen}`,
  });

  const setRoot = async (root: Layout): Promise<void> => {
    if (modalIds.length > 0 || lockId) {
      modalIds = [];
      lockId = undefined;
      await Navigation.dismissAllModals();
    }
    await Navigation.setRoot({root});
  };

  const push: Navigator['push'] = async (screenId, route) => {
    await Navigation.push(screenId, layoutOf(route));
  };

  return {
    register: (name, Host) => {
      Navigation.registerComponent(
        name,
        () => (props: NavigationProps & {route: Route}) =>
          <Host screenId={props.componentId} route={props.route} />,
      );
    },

    onLaunch: listener => {
      Navigation.events().registerAppLaunchedListener(() => {
        modalIds = [];
        lockId = undefined;
        listener();
      });
    },

    setColors: colors => Navigation.setDefaultOptions(defaultOptions(colors)),

    showTabs: tabs => {
      const children = tabs.map(tab => ({
        stack: {
          id: stackIdOf(tab.screen),
          children: [layoutOf({screen: tab.screen})],
          options: {bottomTab: tabOptions(tab)},
        },
      }));
      return setRoot({bottomTabs: {id: TABS_ID, children}});
    },

    retitleTabs: tabs => {
      for (const tab of tabs) {
        Navigation.mergeOptions(stackIdOf(tab.screen), {
          bottomTab: tabOptions(tab),
        });
      }
    },

    selectTab: tab =>
      Navigation.mergeOptions(TABS_ID, {
        bottomTabs: {currentTabId: stackIdOf(tab)},
      }),

    showRootScreen: route => setRoot({stack: {children: [layoutOf(route)]}}),

    // A modal, since an overlay never appears in an iOS app that uses scenes.
    setLocked: async locked => {
      if (locked && !lockId) {
        lockId = newId();
        await Navigation.showModal({
          component: {
            id: lockId,
            name: 'Lock',
            passProps: {route: {screen: 'Lock'}},
            options: lockOptions(),
          },
        });
      } else if (!locked && lockId) {
        const dismissal = Navigation.dismissModal(lockId);
        // Cleared at once, since a sheet beneath the lock may have taken it along.
        lockId = undefined;
        await dismissal;
      }
    },

    setTopBar: (screenId, {title, left, right}) => {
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
    },

    push,

    present: async route => {
      const id = newId();
      modalIds.push(id);
      await Navigation.showModal({
        stack: {children: [layoutOf(route, id)], options: modalOptions()},
      });
    },

    replace: async (screenId, route) =>
      Navigation.updateProps(screenId, {route}),

    reveal: async (tab, route) => {
      const modalId = modalIds.at(-1);
      if (!modalId) {
        await Navigation.popToRoot(stackIdOf(tab));
      }
      await push(modalId ?? stackIdOf(tab), route);
    },

    close: async screenId => {
      if (modalIds.includes(screenId)) {
        modalIds = modalIds.filter(id => id !== screenId);
        await Navigation.dismissModal(screenId);
      } else {
        await Navigation.pop(screenId);
      }
    },
  };
};
