// Runs a release bundle in Node, with JavaScript in place of the native side of
// React Native's New Architecture. It draws nothing, and runs no native code.
import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import vm from 'node:vm';
import {createHermesContext} from './hermes.mjs';
import {libraryModules} from './libraries.mjs';
import {networkModules} from './network.mjs';
import {reactNativeModules} from './reactNative.mjs';
import {createScreen} from './screen.mjs';

const PATIENCE_MS = 60000;
const POLL_MS = 5;
const WARNING_LEVEL = 2;
const NORMAL_PRIORITY = 3;

/** A method that is not written does nothing. Capitals name constants. */
const withSilentMethods = module =>
  new Proxy(
    {getConstants: () => ({}), ...module},
    {
      get: (written, name) =>
        written[name] ??
        (/^(?!then$)[a-z]/.test(String(name)) ? () => {} : undefined),
    },
  );

/** The timers and React's scheduler, which the native runtime provides. */
function schedulingGlobals({later, guard}) {
  function schedule(_priority, work) {
    const task = {};
    const step = next => {
      task.timer = later(() => {
        const rest = next(false);
        if (typeof rest === 'function') {
          step(rest);
        }
      });
    };
    step(work);
    return task;
  }

  return {
    setTimeout: later,
    setInterval: (task, ms) => Number(setInterval(guard(task), ms).unref()),
    requestAnimationFrame: task => later(() => task(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    nativePerformanceNow: () => performance.now(),
    nativeRuntimeScheduler: {
      unstable_NormalPriority: NORMAL_PRIORITY,
      unstable_scheduleCallback: schedule,
      unstable_cancelCallback: task => clearTimeout(task.timer),
      unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
      unstable_now: () => performance.now(),
      unstable_requestPaint() {},
      unstable_shouldYield: () => false,
    },
  };
}

/** The process's time on the processor, less what `natively` wraps. */
function createMeter() {
  const usedMs = () => {
    const {user, system} = process.cpuUsage();
    return (user + system) / 1000;
  };
  let nativeMs = 0;
  const natively =
    work =>
    (...args) => {
      const scriptMs = usedMs() - nativeMs;
      const result = work(...args);
      nativeMs = usedMs() - scriptMs;
      return result;
    };
  return {natively, scriptMs: () => usedMs() - nativeMs};
}

export const emptyDisk = () => ({stored: new Map(), keychain: new Map()});

/**
 * Opens the app. `see` waits for a text, given whole or as a pattern, and `tap`
 * waits for one and taps it. Both throw once the app has warned or thrown. An
 * earlier phone's `disk` makes this a restart, and `modules` replace native ones.
 */
export async function startPhone({
  bundle,
  platform,
  appName,
  apiUrl,
  disk = emptyDisk(),
  modules: replaced,
}) {
  const power = new AbortController();
  const {signal} = power;
  const problems = [];
  const callable = {};

  const report = problem => problems.push(problem?.stack ?? problem);
  const guard =
    task =>
    (...args) => {
      try {
        return signal.aborted || task(...args);
      } catch (error) {
        report(error);
      }
    };
  const later = (task, ms, ...args) =>
    Number(setTimeout(guard(task), Math.max(0, ms ?? 0), ...args).unref());
  const emit = guard((...event) =>
    callable.RCTDeviceEventEmitter().emit(...event),
  );

  const {natively, scriptMs} = createMeter();
  const screen = createScreen({later, natively});
  const reminders = new Map();
  const phone = {platform, apiUrl, signal, report, guard, later, emit};
  const modules = Object.entries({
    ...reactNativeModules({...phone, dom: screen.dom}),
    ...networkModules(phone),
    ...libraryModules({...phone, reminders, disk}),
    ...replaced,
  }).map(([name, module]) => [name, withSilentMethods(module)]);

  const context = createHermesContext({
    ...schedulingGlobals(phone),
    RN$Bridgeless: true,
    RN$registerCallableModule(name, load) {
      callable[name] = load;
    },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: screen.uiManager,
    nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && report(text),
    nativeModuleProxy: Object.fromEntries(modules),
  });

  const code = await readFile(bundle, 'utf8');
  const script = new vm.Script(code, {filename: bundle});
  const startedAt = scriptMs();
  process.on('unhandledRejection', report);
  guard(() => {
    script.runInContext(context);
    context.RN$AppRegistry.runApplication(appName, {rootTag: 1, fabric: true});
  })();

  async function see(wanted, texts = screen.texts) {
    const matches = text => wanted.test?.(text) ?? text === wanted;
    const deadline = Date.now() + PATIENCE_MS;
    while (problems.length === 0 && Date.now() < deadline) {
      const found = texts().find(matches);
      if (found) {
        return found;
      }
      await sleep(POLL_MS);
    }
    const shown = `The screen shows: ${screen.texts().join(' | ')}`;
    throw new Error(
      [`On ${platform}, waiting for “${wanted}”:`, ...problems, shown].join(
        '\n',
      ),
    );
  }

  return {
    see,
    /** Waits for a pending reminder with this title. */
    seeReminder: wanted => see(wanted, () => [...reminders.values()]),
    tap: async wanted => screen.tap(await see(wanted, screen.enabledTexts)),
    type: screen.type,
    /** Whether zod has run: it leaves its settings among the globals. */
    hasLoadedZod: () => '__zod_globalConfig' in context,
    /** The processor's time since the start, if nothing else runs in this process. */
    scriptMs: () => scriptMs() - startedAt,
    /** Sends a native module's event. */
    emit,
    switchOff() {
      power.abort();
      process.off('unhandledRejection', report);
    },
  };
}
