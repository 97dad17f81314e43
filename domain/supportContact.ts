/** Where a tap on the chain's support contact leads. Null unless it is an email, https address or phone number. */
export function contactLink(contact: string): string | null {
  if (/^https:\/\/[^\s/]+\.\S+$/.test(contact)) return contact;
  if (/^[\w.+'-]+@[\w-]+(\.[\w-]+)+$/.test(contact)) return `mailto:${contact}`;
  const dialled = contact.replace(/[ ()-]/g, '');
  return /^\+?\d{5,15}$/.test(dialled) ? `tel:${dialled}` : null;
}
