import {
  type Options,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import type {BarColors} from '../../services/navigator';

export const defaultOptions = (colors: BarColors): Options => ({
  statusBar: {style: 'light', backgroundColor: colors.topBar},
  navigationBar: {backgroundColor: colors.tabBar},
  layout: {componentBackgroundColor: colors.background},
  topBar: {
    background: {color: colors.topBar},
    title: {color: colors.onTopBar},
    backButton: {color: colors.onTopBar, showTitle: false, testID: 'back'},
    leftButtonColor: colors.onTopBar,
    rightButtonColor: colors.onTopBar,
    noBorder: true,
    elevation: 0,
  },
  bottomTabs: {
    backgroundColor: colors.tabBar,
    titleDisplayMode: 'alwaysShow',
    // The other modes preload in a window of their own, which has no iOS scene.
    tabsAttachMode: 'onSwitchToTab',
  },
  bottomTab: {
    iconColor: colors.tab,
    textColor: colors.tab,
    selectedIconColor: colors.selectedTab,
    selectedTextColor: colors.selectedTab,
  },
  // A screen titles its own top bar as it renders.
  animations: {setRoot: {waitForRender: true}, push: {waitForRender: true}},
});

export const modalOptions = (): Options => ({
  // `fullScreen` takes the root out of the window, and iOS 18.2 then cannot show
  // the purchase sheet. That holds for any modal beneath the Pro screen too.
  modalPresentationStyle: OptionsModalPresentationStyle.overFullScreen,
  modal: {swipeToDismiss: false},
  hardwareBackButton: {dismissModalOnPress: false},
});

export const lockOptions = (): Options => ({
  ...modalOptions(),
  // Nothing stays in the window beneath the lock.
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  animations: {showModal: {enabled: false}, dismissModal: {enabled: false}},
});
