import { counted } from './plural';

export const feedback = {
  scores: 'Scores by month',
  scoresHint: (lowest: number): string =>
    `The mean answer, from 1 (worst) to 5 (best). Lines are drawn from ${lowest} to 5.`,
  question: 'Question',
  questions: {
    result: 'Cut result',
    speed: 'Speed',
    manner: 'Staff manner',
    cleanliness: 'Cleanliness',
    return: 'Would return',
  },
  change: (change: number): string =>
    change === 0 ? 'No change' : `${change > 0 ? '▲ Up' : '▼ Down'} ${Math.abs(change).toFixed(2)}`,
  tooFew: 'Too few',
  comments: 'Comments',
  commentsHint: 'Anonymous, and in no particular order.',
  month: 'Month',
  monthOption: (month: string, comments: number): string => `${month} (${counted(comments, 'comment')})`,
  noComments: 'Nobody left a comment in this month.',
  showMore: (count: number): string => `Show ${count} more`,
  empty: {
    title: 'No feedback to show yet',
    description:
      'A month appears once it has ended and five or more people have answered, so that nobody can be recognised.',
  },
};
