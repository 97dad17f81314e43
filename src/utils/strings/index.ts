export type { T, WordKey } from './catalogues';
export { currentWords, setLanguage, useWords, wordsIn, type Words } from './words';
