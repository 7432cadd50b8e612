import {createContext, runInContext} from 'node:vm';

const MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];
const MISSING_ON_IOS = ['Intl.NumberFormat.prototype.formatToParts'];

// The clock runs on from a day on which the stored documents are valid.
const SET_CLOCK = `{
  const realNow = Date.now;
  const offset = new Date('2027-01-07T12:00') - realNow();
  Date.now = () => realNow() + offset;
  Date = new Proxy(Date, {
    construct: (RealDate, args, subclass) =>
      Reflect.construct(RealDate, args.length ? args : [Date.now()], subclass),
  });
}`;

/** A new context has none of Node's globals, such as `Buffer` and `TextDecoder`. */
export const createRuntime = (platform, nativeGlobals) => {
  const timers = [];
  let isStopped = false;
  const tracked =
    start =>
    (...args) => {
      if (!isStopped) {
        timers.push(Number(start(...args).unref()));
      }
      return timers.at(-1);
    };

  const context = createContext({
    HermesInternal: {hasPromise: () => true},
    TextEncoder,
    atob,
    btoa,
    setTimeout: tracked(setTimeout),
    setInterval: tracked(setInterval),
    requestAnimationFrame: tracked(callback =>
      setTimeout(() => callback(performance.now())),
    ),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    ...nativeGlobals,
  });
  const missing = MISSING_IN_HERMES.concat(
    platform === 'ios' ? MISSING_ON_IOS : [],
  );
  missing.forEach(name => runInContext(`delete ${name}`, context));
  runInContext(SET_CLOCK, context);

  const stop = () => {
    isStopped = true;
    timers.forEach(clearTimeout);
  };
  return {context, stop};
};
