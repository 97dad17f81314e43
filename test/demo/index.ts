export { build, BUILT_SERVER, PROJECT_ROOT, runCommand, type Command } from './command.ts';
export { send, type Reply, type RequestOptions } from './http.ts';
export {
  answerVisits,
  createStore,
  importWaits,
  newBarcode,
  setEntry,
  setLiveCount,
  ticketMachine,
  uploadModel,
  type Visit,
} from './seed.ts';
export { sharedData, skipSharedData, skipsWithout } from './sharedData.ts';
export { ADMIN_EMAIL, startDemo, type Demo, type DemoOptions } from './startDemo.ts';
