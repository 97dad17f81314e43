import { hash } from 'node:crypto';

const GMAIL = ['gmail.com', 'googlemail.com'];

/** The digest that addresses share when they differ only by case, a `+tag`, or Gmail's dots and second domain. */
export function mailboxOf(email: string): string {
  const [, name = '', domain = ''] = /^([^+]*).*@(.*)$/s.exec(email.toLowerCase()) ?? [];
  const address = GMAIL.includes(domain) ? `${name.replaceAll('.', '')}@${GMAIL[0]}` : `${name}@${domain}`;
  return hash('sha256', address, 'base64url');
}
