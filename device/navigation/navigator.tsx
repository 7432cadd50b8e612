import {useEffect} from 'react';
import {BackHandler, type ImageURISource, Keyboard} from 'react-native';
import {
  type Layout,
  Navigation,
  type NavigationProps,
  type Options,
  type OptionsBottomTab,
} from 'react-native-navigation';
import type {Navigator, Route, Tab} from '../../services/navigator';
import {defaultOptions, lockOptions, modalOptions} from './options';
import {withTimeLimit} from './timeLimit';
import {setTopBar} from './topBar';
import {onVisibilityChange} from './visibility';

const TABS_ID = 'tabs';
const TAB_ICON_SIZE = 24;

let idCount = 0;
const newId = (): string => `screen.${++idCount}`;

const stackIdOf = (tabOrModalId: string): string => `stack.${tabOrModalId}`;

const layoutOf = (
  route: Route,
  id: string = newId(),
  options: Options = {},
): Pick<Layout, 'component'> => ({
  component: {id, name: route.screen, passProps: {route}, options},
});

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

  const forgetModal = (goneId: string): void => {
    modalIds = modalIds.filter(id => id !== goneId && stackIdOf(id) !== goneId);
    if (lockId === goneId) {
      lockId = undefined;
    }
  };

  // The event names a modal's outermost layout: its stack, or the lock itself.
  Navigation.events().registerModalDismissedListener(({componentId}) =>
    forgetModal(componentId),
  );

  const closeModals = async (): Promise<void> => {
    if (modalIds.length > 0 || lockId) {
      modalIds = [];
      lockId = undefined;
      await withTimeLimit(Navigation.dismissAllModals());
    }
  };

  const setRoot = async (root: Layout): Promise<void> => {
    await closeModals();
    await withTimeLimit(Navigation.setRoot({root}));
  };

  const push: Navigator['push'] = (screenId, route) =>
    withTimeLimit(Navigation.push(screenId, layoutOf(route)));

  return {
    register: (name, Host) => {
      const Screen = ({
        componentId,
        route,
      }: NavigationProps & {route: Route}) => {
        // No event comes when iOS closes a sheet and takes the modals above it along.
        useEffect(() => () => forgetModal(componentId), [componentId]);
        return <Host screenId={componentId} route={route} />;
      };
      Navigation.registerComponent(name, () => Screen);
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
        await withTimeLimit(
          Navigation.showModal(
            layoutOf({screen: 'Lock'}, lockId, lockOptions()),
          ),
        );
      } else if (!locked && lockId) {
        const id = lockId;
        forgetModal(id);
        await withTimeLimit(Navigation.dismissModal(id));
      }
    },

    setTopBar,

    onVisibilityChange,

    push,

    present: async route => {
      const id = newId();
      modalIds.push(id);
      // On iOS the screen beneath stays in the window, with its focused field.
      Keyboard.dismiss();
      const children = [layoutOf(route, id)];
      await withTimeLimit(
        Navigation.showModal({
          stack: {id: stackIdOf(id), children, options: modalOptions()},
        }),
      );
    },

    replace: async (screenId, route) =>
      Navigation.updateProps(screenId, {route}),

    reveal: async (tab, route) => {
      const modalId = modalIds.at(-1);
      if (!modalId) {
        await withTimeLimit(Navigation.popToRoot(stackIdOf(tab)));
      }
      await push(modalId ?? stackIdOf(tab), route);
    },

    close: async screenId => {
      if (modalIds.includes(screenId)) {
        forgetModal(screenId);
        await withTimeLimit(Navigation.dismissModal(screenId));
      } else {
        await withTimeLimit(Navigation.pop(screenId));
      }
    },

    closeModals,
  };
};
