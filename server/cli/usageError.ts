/** A fault that whoever ran the command can mend. It is shown as a message, without a stack. */
export class UsageError extends Error {}
