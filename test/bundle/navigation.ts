/** The native half of react-native-navigation, which mounts each screen as a root of its own. */
export const createNavigation = ({mount, unmount}) => {
  let tabs = [];
  let selectedTab;
  const modals = [];
  const rightButtons = new Map();

  const open = ({id, data}) => ({
    id,
    rootTag: mount(data.name, {componentId: id}),
  });
  const close = ({rootTag}) => unmount(rootTag);

  const openStack = layout => ({
    id: layout.id,
    title: layout.data.options?.bottomTab?.text,
    screens: (layout.type === 'Stack' ? layout.children : [layout]).map(open),
  });

  const stackWith = id =>
    [...tabs, ...modals].find(
      stack =>
        stack.id === id || stack.screens.some(screen => screen.id === id),
    );

  const nativeModule = {
    setDefaultOptions: () => {},
    mergeOptions: (id, {bottomTabs, topBar}) => {
      if (topBar?.rightButtons) {
        rightButtons.set(id, topBar.rightButtons);
      }
      if (bottomTabs?.currentTabId) {
        selectedTab = stackWith(bottomTabs.currentTabId);
      }
    },
    setRoot: async (_commandId, {root}) => {
      tabs.flatMap(({screens}) => screens).forEach(close);
      tabs = (root.type === 'BottomTabs' ? root.children : [root]).map(
        openStack,
      );
      [selectedTab] = tabs;
    },
    push: async (_commandId, id, layout) => {
      stackWith(id).screens.push(open(layout));
    },
    pop: async (_commandId, id) => close(stackWith(id).screens.pop()),
    popToRoot: async (_commandId, id) =>
      stackWith(id).screens.splice(1).forEach(close),
    showModal: async (_commandId, layout) => {
      modals.push(openStack(layout));
    },
    dismissModal: async (_commandId, id) => {
      const [modal] = modals.splice(modals.indexOf(stackWith(id)), 1);
      modal.screens.forEach(close);
    },
  };

  const visibleScreen = () => (modals.at(-1) ?? selectedTab)?.screens.at(-1);

  return {
    nativeModule,
    visibleRootTag: () => visibleScreen()?.rootTag,
    topBarButton: label => {
      const componentId = visibleScreen().id;
      const button = rightButtons
        .get(componentId)
        ?.find(({text}) => text === label);
      return button && {componentId, buttonId: button.id};
    },
    openTab: title => {
      selectedTab = tabs.find(tab => tab.title === title);
    },
  };
};
