const listeners = new Set();
let configuration;
let connected = true;

const WIFI = {type: 'wifi', details: {isConnectionExpensive: false}};
const NONE = {type: 'none', details: null};

function announce() {
  listeners.forEach(listener =>
    listener({
      ...(connected ? WIFI : NONE),
      isConnected: connected,
      isInternetReachable: connected,
    }),
  );
  if (connected) {
    configuration?.reachabilityTest({ok: true, status: 200});
  }
}

export function setConnected(value) {
  connected = value;
  announce();
}

export default {
  configure: jest.fn(value => {
    configuration = value;
  }),
  refresh: async () => announce(),
  addEventListener(listener) {
    listeners.add(listener);
    announce();
    return () => listeners.delete(listener);
  },
};
