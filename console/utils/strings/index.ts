export { currentWords, t, useWords, type PlainKey, type T, type WordKey, type Words } from './words';
