export const appStatus = {
  update: {
    screen: 'Update needed',
    title: 'Please update the app',
    message: 'This version can no longer show waits or take surveys. Your charts still work, and an update keeps them.',
    action: 'Update',
  },
  dismiss: 'Dismiss the notice',
  version: 'Version {{version}}',
} as const;
