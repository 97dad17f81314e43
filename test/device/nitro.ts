/** Nitro's native runtime. The libraries built on it ask for their native objects by name. */
const hybridObjects = new Map<string, object>();

export function registerHybridObject(name: string, object: object): void {
  hybridObjects.set(name, object);
}

Object.assign(globalThis, {
  NitroModulesProxy: {
    version: require('react-native-nitro-modules/package.json').version,
    createHybridObject(name: string) {
      const object = hybridObjects.get(name);
      if (!object) throw new Error(`Cannot create an instance of HybridObject "${name}"`);
      return object;
    },
  },
});
