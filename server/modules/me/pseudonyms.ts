import { hash } from 'node:crypto';
import { entrantKey } from '#domain/draw';

export function entrantKeyOf(email: string): string {
  return hash('sha256', entrantKey(email), 'base64url');
}

/** Lets a store's answers be counted by person, without tying together one person's answers at different stores. */
export function personKeyOf(personSecret: string, storeId: string): string {
  const uuidDigits = 32;
  return hash('sha256', personSecret + storeId).slice(0, uuidDigits);
}
