// React Native's renderer draws into this plain tree, in place of native views.

const ROW = {x: 0, y: 0, width: 390, height: 60};
const SCREEN = {...ROW, height: 844};

const clone = (node, changedProps, children) => ({
  ...node,
  props: {...node.props, ...changedProps},
  children: [...children],
});

const withDescendants = node => [
  node,
  ...node.children.flatMap(withDescendants),
];

const textIn = node =>
  withDescendants(node)
    .filter(({type}) => type === 'RCTRawText')
    .map(({props}) => props.text)
    .join('');

/** What a view shows, and what a screen reader says for it. */
export const textsOf = node =>
  [
    node.props.accessibilityLabel,
    node.type === 'RCTText' && textIn(node),
  ].filter(Boolean);

export const createFabric = () => {
  const roots = new Map();
  const laidOutTags = new Set();
  let dispatchEvent;

  const uiManager = {
    createNode: (tag, type, _rootTag, props, instanceHandle) => ({
      tag,
      type,
      props: {...props},
      instanceHandle,
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: node => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot: (rootTag, children) => roots.set(rootTag, children),
    registerEventHandler: handler => {
      dispatchEvent = handler;
    },
    dispatchCommand: () => {},
    setIsJSResponder: () => {},
  };

  const viewsIn = rootTag =>
    (roots.get(rootTag) ?? []).flatMap(withDescendants);

  // A list draws only its first rows until it has been given a size.
  const layOut = rootTag => {
    for (const {tag, type, props, instanceHandle} of viewsIn(rootTag)) {
      if (props.onLayout && !laidOutTags.has(tag)) {
        laidOutTags.add(tag);
        const layout = type === 'RCTScrollView' ? SCREEN : ROW;
        dispatchEvent(instanceHandle, 'topLayout', {layout});
      }
    }
  };

  const tap = ({tag, instanceHandle}) => {
    // Each view is tapped in a place of its own, or the app would see double taps.
    const touch = {
      identifier: 0,
      target: tag,
      pageX: 100,
      pageY: tag * 100,
      timestamp: performance.now(),
    };
    const event = {...touch, changedTouches: [touch]};
    dispatchEvent(instanceHandle, 'topTouchStart', {
      ...event,
      touches: [touch],
    });
    dispatchEvent(instanceHandle, 'topTouchEnd', {...event, touches: []});
  };

  const switchOn = ({instanceHandle}) =>
    dispatchEvent(instanceHandle, 'topChange', {value: true});

  return {uiManager, viewsIn, layOut, tap, switchOn};
};
