import type {ComponentType} from 'react';
import type {
  AttachmentFile,
  DraftAttachment,
} from '../logbook/attachments/edits';
import type {RestoreOutcome} from '../logbook/backup/outcome';
import type {ImportItem, ItemContext} from '../logbook/import/items';
import type {Reading} from '../logbook/import/reading';
import type {Scanned, SuggestedField} from '../logbook/import/scanned';
import type {Limited} from '../logbook/pro/limits';
import type {Goal} from '../logbook/records/preferences';
import type {IncomingFile} from './incomingFiles';

/** What a free user was about to do when the Pro screen opened. */
export type ProReason = Limited | 'report' | 'send' | 'sync';

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
  /** Other words that a search finds it by. */
  aliases?: string[];
}

type NoParams = object;

export interface ScreenParams {
  AttachmentViewer: {files: AttachmentFile[]; first: number; title: string};
  Breakdown: NoParams;
  ContractForm: {contractId?: string; repeatedId?: string};
  DefaultReminders: NoParams;
  DocumentDetail: {documentId: string; wasJustScanned?: boolean};
  /** Without `onAdded`, a new document opens on the Documents tab. */
  DocumentForm: {
    documentId?: string;
    renewedId?: string;
    scanned?: Scanned[];
    onAdded?(documentId: string): void;
  };
  Documents: NoParams;
  Earnings: {year?: number};
  GoalForm: {goal: Goal};
  ImportContracts: NoParams;
  ImportDocuments: {files?: IncomingFile[]};
  ImportItemForm: {
    item: ImportItem;
    others: ImportItem[];
    context: ItemContext;
    /** The items in `before` give way to those in `after`. */
    onChange(before: ImportItem[], after: ImportItem[]): void;
  };
  JoiningCheck: {contractId?: string};
  Lock: NoParams;
  NextLicence: NoParams;
  Onboarding: NoParams;
  Picker: {
    title: string;
    options: PickerOption[];
    selected?: string;
    onPick(value: string): void;
  };
  Privacy: NoParams;
  /** With `onPurchased` it closes once there is Pro, and the user goes on. */
  Pro: {reason?: ProReason; onPurchased?(): void};
  Profile: NoParams;
  Recovery: NoParams;
  Report: NoParams;
  ReportPreview: NoParams;
  Restore: NoParams;
  RestoreResult: {outcome: RestoreOutcome; usesCalendar: boolean};
  /** Without `onScanned` it goes on to the form for a new document. */
  Scan: {openFields?: SuggestedField[]; onScanned?(scanned: Scanned[]): void};
  ScanReview: {
    draft: DraftAttachment;
    reading: Reading;
    openFields: SuggestedField[];
    onAccept(scanned: Scanned): void;
  };
  SeaTime: NoParams;
  SendDocuments: NoParams;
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
  /** A screen starts out visible. Gives a function that ends the listening. */
  onVisibilityChange(
    screenId: string,
    listener: (isVisible: boolean) => void,
  ): () => void;
  push(screenId: string, route: Route): Promise<void>;
  /** Opens a modal, which only its own buttons close. */
  present(route: Route): Promise<void>;
  /** Shows another screen in the same place. */
  replace(screenId: string, route: Route): Promise<void>;
  /** Opens a screen above the tab's first or, to spare a draft, in the open modal. */
  reveal(tab: TabName, route: Route): Promise<void>;
  close(screenId: string): Promise<void>;
  closeModals(): Promise<void>;
}
