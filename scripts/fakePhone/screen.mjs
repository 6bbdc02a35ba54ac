export const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};

const ROW_HEIGHT = 120;
const [DEFAULT_EVENT, DISCRETE_EVENT] = [0, 1];

function everyView(views, childrenOf, found = []) {
  for (const view of views) {
    found.push(view);
    everyView(childrenOf(view), childrenOf, found);
  }
  return found;
}

const textOf = ({props, children}) =>
  props.text ?? children.map(textOf).join('');

/** Of a stack only its top screen shows, and of the tabs only the active one. */
const shownChildren = ({type, children}) =>
  (type === 'RNSScreenStack' ? children.slice(-1) : children).filter(
    ({props}) => props.display !== 'none' && props.activityState !== 0,
  );

/** Nothing is laid out: a view that asks for no size fills the screen, or a row. */
function frameOf({props}) {
  const asked = size => (Number.isFinite(size) ? size : undefined);
  return {
    x: 0,
    y: 0,
    width: asked(props.width) ?? SCREEN.width,
    height: asked(props.height) ?? (props.flex ? SCREEN.height : ROW_HEIGHT),
  };
}

const rectOf = view => Object.values(frameOf(view));

/**
 * Fabric's side of React Native: a tree of views that can be read and tapped.
 * `natively(work)` wraps what a phone would not do in JavaScript.
 */
export function createScreen({later, natively}) {
  const root = {tag: 1, props: {}, children: []};
  const laidOut = new Set();
  let parents = new Map();
  let deliver;
  let priority = DEFAULT_EVENT;

  const send = (view, type, event) =>
    deliver(view.instance, type, {target: view.tag, ...event});

  function commit(_rootTag, children) {
    root.children = children;
    const views = everyView([root], view => view.children);
    parents = new Map(
      views.flatMap(view => view.children.map(({tag}) => [tag, view])),
    );
    for (const view of views) {
      if (view.props.onLayout && !laidOut.has(view.tag)) {
        laidOut.add(view.tag);
        later(() => send(view, 'topLayout', {layout: frameOf(view)}));
      }
    }
  }

  const find = tag => parents.get(tag)?.children.find(view => view.tag === tag);
  const withProps = (view, props) => ({
    ...view,
    props: {...view.props, ...props},
  });

  const measuring = {
    getBoundingClientRect: rectOf,
    measure: (view, answer) => answer(...rectOf(view), 0, 0),
    measureInWindow: (view, answer) => answer(...rectOf(view)),
    measureLayout: (view, _from, _fail, answer) => answer(...rectOf(view)),
    setNativeProps() {},
  };

  const uiManager = {
    ...measuring,
    createNode: (tag, type, _rootTag, props, instance) => ({
      tag,
      type,
      instance,
      props: {...props},
      children: [],
    }),
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildren: view => ({...view, children: []}),
    cloneNodeWithNewChildrenAndProps: (view, props) => ({
      ...withProps(view, props),
      children: [],
    }),
    appendChild: (view, child) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, view) => set.push(view),
    completeRoot: natively(commit),
    findShadowNodeByTag_DEPRECATED: find,
    registerEventHandler(handler) {
      deliver = handler;
    },
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    unstable_DefaultEventPriority: DEFAULT_EVENT,
    unstable_DiscreteEventPriority: DISCRETE_EVENT,
    unstable_getCurrentEventPriority: () => priority,
  };

  const dom = {
    ...measuring,
    linkRootNode: (_tag, instance) => Object.assign(root, {instance}),
    isConnected: ({tag}) => parents.has(tag),
    getParentNode: ({tag}) => parents.get(tag)?.instance,
    getChildNodes: ({tag}) => find(tag)?.children.map(v => v.instance) ?? [],
  };

  const shown = natively(test => everyView([root], shownChildren).filter(test));
  const labels = () => shown(({type}) => type === 'RCTText');

  const isDisabled = view =>
    Boolean(view) &&
    (view.props?.accessibilityState?.disabled ||
      isDisabled(parents.get(view.tag)));
  const enabledLabels = () => labels().filter(label => !isDisabled(label));

  const labelReading = natively(text =>
    enabledLabels().findLast(label => textOf(label) === text),
  );

  /** Taps the topmost text that reads `text`. */
  function tap(text) {
    const view = labelReading(text);
    const timestamp = Date.now();
    const finger = {identifier: 0, pageX: 1, pageY: 1, timestamp};
    const changedTouches = [{...finger, target: view.tag}];
    const touch = {...finger, changedTouches};
    priority = DISCRETE_EVENT;
    send(view, 'topTouchStart', {...touch, touches: changedTouches});
    send(view, 'topTouchEnd', {...touch, touches: []});
    priority = DEFAULT_EVENT;
  }

  /** Leaves `text` in the field with this label, as one keystroke or paste would. */
  function typeInto(label, text) {
    const field = shown(
      view =>
        /TextInput/.test(view.type) && view.props.accessibilityLabel === label,
    ).at(-1);
    const eventCount = field.props.mostRecentEventCount + 1;
    const selection = {start: text.length, end: text.length};
    priority = DISCRETE_EVENT;
    send(field, 'topChange', {text, eventCount});
    send(field, 'topSelectionChange', {selection});
    priority = DEFAULT_EVENT;
  }

  return {
    uiManager,
    dom,
    tap,
    type: typeInto,
    texts: natively(() => labels().map(textOf)),
    enabledTexts: natively(() => enabledLabels().map(textOf)),
  };
}
