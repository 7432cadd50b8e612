import type {ComponentType} from 'react';
import type {
  BarColors,
  Navigator,
  Route,
  ScreenHostProps,
  Tab,
  TabName,
  TopBar,
} from '../../services/navigator';
import {observable} from '../browser/observable';

interface Entry extends ScreenHostProps {
  /** A tab's name, or the id of a stack's first screen. */
  stack: string;
}

interface Layout {
  colors?: BarColors;
  tabs: Tab[];
  /** Every mounted screen, in the order in which they were opened. */
  entries: Entry[];
  rootStack?: string;
  modalStacks: string[];
  locked: boolean;
}

const NOTHING_SHOWN = {tabs: [], entries: [], modalStacks: [], locked: false};

export const layout = observable<Layout>(NOTHING_SHOWN);
export const topBars = observable<Record<string, TopBar | undefined>>({});
export const hosts = new Map<string, ComponentType<ScreenHostProps>>();

let idCount = 0;

const entryFor = (route: Route, stack?: string): Entry => {
  const screenId = `screen.${++idCount}`;
  return {screenId, route, stack: stack ?? screenId};
};

const change = async (
  changes: (now: Layout) => Partial<Layout>,
): Promise<void> => layout.set({...layout.get(), ...changes(layout.get())});

const stackOf = (screenId: string): string | undefined =>
  layout.get().entries.find(entry => entry.screenId === screenId)?.stack;

export const shownStackOf = ({
  entries,
  modalStacks,
  rootStack,
}: Layout): Entry[] =>
  entries.filter(({stack}) => stack === (modalStacks.at(-1) ?? rootStack));

// As on a phone, a tab is not mounted until it is visited.
const selectTab = (tab: TabName): Promise<void> =>
  change(({entries}) => ({
    rootStack: tab,
    entries: entries.some(({stack}) => stack === tab)
      ? entries
      : [...entries, entryFor({screen: tab}, tab)],
  }));

export const navigator: Navigator = {
  register: (name, host) => hosts.set(name, host),
  onLaunch: listener => listener(),
  setColors: colors => change(() => ({colors})),
  showTabs: tabs =>
    change(() => ({...NOTHING_SHOWN, tabs})).then(() =>
      selectTab(tabs[0].screen),
    ),
  retitleTabs: tabs => change(() => ({tabs})),
  selectTab,
  showRootScreen: route =>
    change(() => ({
      ...NOTHING_SHOWN,
      rootStack: 'alone',
      entries: [entryFor(route, 'alone')],
    })),
  setLocked: async locked => {
    if (locked !== layout.get().locked) {
      await change(() => ({locked}));
    }
  },
  setTopBar: (screenId, topBar) => {
    topBars.set({...topBars.get(), [screenId]: topBar});
    return () => topBars.set({...topBars.get(), [screenId]: undefined});
  },
  onVisibilityChange: (screenId, listener) =>
    layout.subscribe(() =>
      listener(shownStackOf(layout.get()).at(-1)?.screenId === screenId),
    ),
  push: (screenId, route) =>
    change(({entries}) => ({
      entries: [...entries, entryFor(route, stackOf(screenId))],
    })),
  present: route => {
    const entry = entryFor(route);
    return change(({entries, modalStacks}) => ({
      entries: [...entries, entry],
      modalStacks: [...modalStacks, entry.stack],
    }));
  },
  replace: (screenId, route) =>
    change(({entries}) => ({
      entries: entries.map(entry =>
        entry.screenId === screenId ? {...entry, route} : entry,
      ),
    })),
  reveal: (tab, route) =>
    change(({entries, modalStacks}) => {
      const modal = modalStacks.at(-1);
      const kept = entries.filter(
        entry => modal || entry.stack !== tab || entry.route.screen === tab,
      );
      return {entries: [...kept, entryFor(route, modal ?? tab)]};
    }),
  closeModals: () =>
    change(({entries, modalStacks}) => ({
      entries: entries.filter(({stack}) => !modalStacks.includes(stack)),
      modalStacks: [],
    })),
  close: screenId =>
    change(({entries, modalStacks}) => {
      const rest = entries.filter(entry => entry.screenId !== screenId);
      return {
        entries: rest,
        modalStacks: modalStacks.filter(modal =>
          rest.some(({stack}) => stack === modal),
        ),
      };
    }),
};
