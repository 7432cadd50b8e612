import type {ComponentType} from 'react';
import type {DraftAttachment} from '../logbook/documents/edits';
import type {Suggestions} from '../logbook/reader/suggestFields';

export interface Scanned {
  page: DraftAttachment;
  /** Absent when the page was only attached, empty when nothing was read. */
  values?: Suggestions;
}

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
  /** Other words that a search finds it by. */
  aliases?: string[];
}

type NoParams = object;

export interface ScreenParams {
  Breakdown: NoParams;
  ContractForm: {contractId?: string};
  DefaultReminders: NoParams;
  DocumentDetail: {documentId: string};
  DocumentForm: {documentId?: string; renewedId?: string; scanned?: Scanned};
  Documents: NoParams;
  Earnings: {year?: number};
  JoiningCheck: {contractId?: string};
  Lock: NoParams;
  Onboarding: NoParams;
  AttachmentViewer: {paths: string[]; first: number; title: string};
  Picker: {
    title: string;
    options: PickerOption[];
    selected?: string;
    onPick(value: string): void;
  };
  Privacy: NoParams;
  Pro: NoParams;
  Profile: NoParams;
  Recovery: NoParams;
  Report: NoParams;
  ReportPreview: NoParams;
  Restore: NoParams;
  /** Without `onScanned` it goes on to the form for a new document. */
  Scan: {attachOnly?: boolean; onScanned?(scanned: Scanned): void};
  SeaTime: NoParams;
  Settings: NoParams;
}

export type ScreenName = keyof ScreenParams;

export type Route = {
  [Name in ScreenName]: {screen: Name} & ScreenParams[Name];
}[ScreenName];

export interface ScreenHostProps {
  screenId: string;
  route: Route;
}

export type TabName = 'Documents' | 'SeaTime' | 'Report' | 'Settings';

export interface Tab {
  screen: TabName;
  title: string;
  icon: 'idcard' | 'compass' | 'solution' | 'setting';
}

export interface TopBarButton {
  label: string;
  onPress(): unknown;
}

export interface TopBar {
  /** Never personal data: the lock's gate cannot cover a native bar. */
  title: string;
  /** On the first screen of a modal, Android's Back presses it too. */
  left?: TopBarButton;
  right?: TopBarButton;
}

type ThemedColor = Record<'light' | 'dark', string>;

export interface BarColors {
  topBar: string;
  onTopBar: string;
  background: ThemedColor;
  tabBar: ThemedColor;
  tab: ThemedColor;
  selectedTab: ThemedColor;
}

export interface Navigator {
  register(name: string, host: ComponentType<ScreenHostProps>): void;
  /** Fires again, with every screen gone, when Android re-creates the activity. */
  onLaunch(listener: () => void): void;
  setColors(colors: BarColors): void;
  showTabs(tabs: Tab[]): Promise<void>;
  retitleTabs(tabs: Tab[]): void;
  selectTab(tab: TabName): void;
  showRootScreen(route: Route): Promise<void>;
  /** The Lock screen, above everything. No swipe or Back dismisses it. */
  setLocked(locked: boolean): Promise<void>;
  setTopBar(screenId: string, topBar: TopBar): () => void;
  push(screenId: string, route: Route): Promise<void>;
  /** Opens a modal, which only its own buttons close. */
  present(route: Route): Promise<void>;
  /** Shows another screen in the same place. */
  replace(screenId: string, route: Route): Promise<void>;
  /** Opens a screen above the tab's first or, to spare a draft, in the open modal. */
  reveal(tab: TabName, route: Route): Promise<void>;
  close(screenId: string): Promise<void>;
}
