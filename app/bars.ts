import type {Locale} from '../i18n/locale';
import type {BarColors, Tab} from '../services/navigator';
import {brand, darkColors as dark, lightColors as light} from '../theme/colors';
import {messages as documents} from '../views/documents/messages';
import {messages as report} from '../views/report/messages';
import {messages as seaTime} from '../views/sea-time/messages';
import {messages as settings} from '../views/settings/messages';

// Set here and not by the screens, since an unvisited tab may not be mounted.

export const tabsFor = ({t}: Locale): Tab[] => [
  {screen: 'Documents', title: t(documents.title), icon: 'idcard'},
  {screen: 'SeaTime', title: t(seaTime.title), icon: 'compass'},
  {screen: 'Report', title: t(report.title), icon: 'solution'},
  {screen: 'Settings', title: t(settings.title), icon: 'setting'},
];

export const barColors: BarColors = {
  topBar: brand.navy,
  onTopBar: brand.onNavy,
  background: {light: light.background, dark: dark.background},
  tabBar: {light: light.card, dark: dark.card},
  tab: {light: light.muted, dark: dark.muted},
  selectedTab: {light: light.action, dark: dark.action},
};
