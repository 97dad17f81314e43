export const entry = {
  reasons: { queue: 'Long queue', staff: 'Short of staff', weather: 'Bad weather', equipment: 'Equipment trouble' },
  withReason: '{{text}}: {{reason}}',
} as const;
