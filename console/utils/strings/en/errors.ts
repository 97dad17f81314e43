export const errors = {
  offline: 'The server cannot be reached. Check the connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  broken: 'The server gave an unexpected answer. Try again in a moment.',
} as const;
