const { TestEnvironment } = require('jest-environment-node');

const NETWORK_GLOBALS = [
  'fetch',
  'Request',
  'Response',
  'Headers',
  'AbortController',
  'AbortSignal',
  'ReadableStream',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = [];
  isTornDown = false;

  constructor(config, context) {
    super(config, context);
    // jest-expo replaces these globals with stubs; setup.ts restores them from this copy.
    this.global.nodeNetwork = Object.fromEntries(
      NETWORK_GLOBALS.map((name) => [name, globalThis[name]])
    );
    this.global.setTimeout = (...args) => this.trackTimer(setTimeout(...args));
    this.global.setInterval = (...args) => this.trackTimer(setInterval(...args));
  }

  trackTimer(timer) {
    // A request that settles after teardown can still start a timer.
    if (this.isTornDown) clearTimeout(timer);
    else this.timers.push(timer);
    return timer;
  }

  /** The query cache and Sentry start timers that outlive an unmount and block the worker's exit. */
  async teardown() {
    this.isTornDown = true;
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
