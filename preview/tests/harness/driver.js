// Opens any screen directly, with nothing loaded, which taps alone cannot do.

/** Runs in the page. It finds the navigator and the cache in React's tree. */
function installDriver() {
  const root = document.getElementById('root');
  const rootKey = Object.keys(root).find(key => /^__reactContainer/.test(key));
  const findProps = (matches, fiber = root[rootKey].stateNode.current) =>
    fiber &&
    (matches(fiber.memoizedProps ?? {})
      ? fiber.memoizedProps
      : (findProps(matches, fiber.child) ?? findProps(matches, fiber.sibling)));
  const {client} = findProps(props => props.client?.getQueryCache);
  const {navigation: tabs} = findProps(props => props.insets && props.state);

  const rendered = async () => {
    for (let pass = 0; pass < 3; pass++) {
      await new Promise(requestAnimationFrame);
      await new Promise(done => requestIdleCallback(done, {timeout: 500}));
    }
  };

  const show = (tab, routes) => {
    tabs.reset({routes: [{name: tab, state: {routes}}]});
    return rendered();
  };

  const {fetch} = window;
  let held = null;
  window.fetch = async (url, options) => {
    // Later pages and the connection probe are not what a screen waits for.
    if (held && !/cursor=|\/health/.test(url)) {
      await new Promise(release => held.push({url, release}));
    }
    return fetch(url, options);
  };

  const waiting = () => client.isFetching() > held.length;

  window.driver = {
    screenNames: () =>
      findProps(
        props => props.route?.name === 'Settings' && props.navigation,
      ).navigation.getState().routeNames,

    /** Goes to Settings, which loads nothing, and drops what screens have loaded. */
    async forget() {
      await show('ProfileTab', [{name: 'Settings'}]);
      // The app saves every calendar in the background, and the diary asks for none.
      client.removeQueries({
        type: 'inactive',
        predicate: ({queryKey}) =>
          !queryKey.join().startsWith('calendar,horse,'),
      });
    },

    /** Also drops what the app keeps in view at all times, such as your horses. */
    forgetAll() {
      client
        .getQueryCache()
        .getAll()
        .forEach(query => query.reset());
    },

    /** Shows a screen, and holds back its requests until `answer`. */
    open({name, params, tab}) {
      held = [];
      return tab
        ? show(tab, [{name}])
        : show('ProfileTab', [{name: 'Settings'}, {name, params}]);
    },

    /** Lets the requests through a round at a time, and gives each round's paths. */
    async answer() {
      const rounds = [];
      while (held.length > 0) {
        const round = held.splice(0);
        rounds.push(round.map(({url}) => url.replace(location.origin, '')));
        round.forEach(({release}) => release());
        do {
          await rendered();
        } while (waiting());
      }
      held = null;
      return rounds;
    },
  };
}

/** Call it once signed in. Each method runs its namesake above. */
export async function drive(page) {
  await page.evaluate(installDriver);
  const call = method => argument =>
    page.evaluate(
      ([name, value]) => window.driver[name](value),
      [method, argument],
    );
  return Object.fromEntries(
    ['screenNames', 'forget', 'forgetAll', 'open', 'answer'].map(name => [
      name,
      call(name),
    ]),
  );
}
