export const activity = {
  description: 'Who changed what, newest first. Times are in this device’s time zone.',
  when: 'When',
  area: 'Area',
  what: 'Change',
  who: 'By',
  subjects: {
    store: 'Store',
    role: 'People',
    prizes: 'Prizes',
    rules: 'Rules',
    draw: 'Draw',
    voucher: 'Voucher',
    import: 'Import',
    model: 'Model',
  },
  older: 'Show older',
  empty: { title: 'No activity yet', description: 'Changes to stores, roles, prizes, draws and vouchers appear here.' },
};
