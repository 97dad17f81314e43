export const chain = {
  description: 'What the app and the public pages say about the chain.',
  details: 'The chain',
  name: 'Name',
  nameHint: 'Shown on the public pages.',
  supportContact: 'Support contact',
  supportHint: 'An email address, a phone number or an https:// address. The app stores require one.',
  badContact: 'Enter an email address, a phone number or an https:// address',
  stylistLanguage: 'Stylists’ language',
  stylistHint: 'Show to stylist speaks it, whatever the customer’s language.',
  customersOwn: 'The customer’s own',
  minutesPerCut: 'Minutes per cut',
  minutesHint: 'Turns a Desk count into a wait. Connected stores measure their own.',
  pages: 'Public pages',
  pagesHint:
    'The built-in texts describe what the product does, and are not legal advice. Text entered here replaces them.',
  page: { privacy: 'Privacy policy', terms: 'Terms of use', support: 'Support', 'delete-account': 'Delete account' },
  own: { privacy: 'Your privacy policy in {{language}}', terms: 'Your terms of use in {{language}}' },
  ownHint: 'Plain text. Leave an empty line between paragraphs, and start a heading with #.',
  save: 'Save settings',
  saved: 'Settings saved',
  merged:
    'Someone else saved these settings meanwhile. Their changes are now shown with yours: check them, and save again.',
} as const;
