export const conflict = {
  body: '{{by}} saved this while you were editing. Your changes are still here, and not saved yet.',
  someone: 'Someone',
  taken: 'Their changes, which will be kept',
  line: '{{field}}: {{value}}',
  clash: 'You both changed “{{field}}”. Which should stay?',
  unanswered: 'Choose one',
  yours: 'Yours: {{value}}',
  theirs: 'Theirs: {{value}}',
  blank: '(blank)',
  confirm: 'Merge and save',
} as const;
