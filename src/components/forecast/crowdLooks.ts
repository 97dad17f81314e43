/** How Quiet, Moderate and Busy are coloured: the tone of a badge, and the colour of a figure. */
export const CROWD_LOOKS = {
  quiet: { tone: 'good', color: 'good' },
  moderate: { tone: 'neutral', color: 'ink' },
  busy: { tone: 'error', color: 'accent' },
} as const;
