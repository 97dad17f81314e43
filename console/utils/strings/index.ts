export { currentWords, t, useWords, type PlainKey, type T, type Words } from './words';
