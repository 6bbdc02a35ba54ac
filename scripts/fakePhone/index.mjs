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

/**
 * Opens the app. `see` waits for a text, given whole or as a pattern, and `tap`
 * waits for one and taps it. Both throw once the app has warned or thrown.
 */
export async function startPhone({bundle, platform, appName, apiUrl}) {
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

  const screen = createScreen(later);
  const reminders = new Map();
  const phone = {platform, apiUrl, signal, report, guard, later, emit};
  const modules = Object.entries({
    ...reactNativeModules({...phone, dom: screen.dom}),
    ...networkModules(phone),
    ...libraryModules({...phone, reminders}),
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
  process.on('unhandledRejection', report);
  guard(() => {
    vm.runInContext(code, context, {filename: bundle});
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
      await sleep(20);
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
    /** Sends a native module's event. */
    emit,
    switchOff() {
      power.abort();
      process.off('unhandledRejection', report);
    },
  };
}
