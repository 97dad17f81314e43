import type { EnvironmentContext, JestEnvironmentConfig } from '@jest/environment';
// @ts-expect-error -- the preset ships no types
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

/**
 * The timers of a phone's app end with its process. Here they end with the test file, or Jest would wait out every
 * request timeout and cache lifetime that the libraries had started.
 */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  private readonly timers = new Set<NodeJS.Timeout>();
  private readonly zone = process.env.TZ;
  private ended = false;

  constructor(config: JestEnvironmentConfig, context: EnvironmentContext) {
    super(config, context);
    // A test sees only a copy of `process.env`, through which the zone cannot be changed.
    this.global.setPhoneZone = (zone: string) => (process.env.TZ = zone);
    for (const name of ['setTimeout', 'setInterval'] as const) {
      this.global[name] = (callback: () => void, ...rest: [number?]) => {
        const timer = globalThis[name](callback, ...rest);
        if (this.ended) clearTimeout(timer);
        else this.timers.add(timer);
        return timer;
      };
    }
  }

  async teardown() {
    if (this.zone === undefined) delete process.env.TZ;
    else process.env.TZ = this.zone;
    this.ended = true;
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
