/** "1 store" or "2,000 stores", for the English that programs and logs get. */
export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
