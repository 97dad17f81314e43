export const holidays = {
  description: 'On these dates, a store that has holiday hours keeps them. The others keep their weekday’s.',
  addTitle: 'Add a holiday',
  date: 'Date',
  name: 'Name',
  nameHint: 'Optional. Customers see it in Forecast.',
  add: 'Add',
  added: '{{date}} is a holiday',
  removed: '{{date}} is no longer a holiday',
  showPast: 'Show past holidays',
  remove: 'Remove',
  removeTitle: 'Remove {{date}} from the holidays?',
  removeBody: 'Every store will keep its weekday’s hours on that date.',
  empty: {
    title: 'No holidays ahead',
    description: 'Add them one by one, or import a calendar such as the government’s.',
  },
} as const;
