import type { Gender, HairLength } from '#domain/vocabulary';
import { counted } from './plural';

export const models = {
  title: 'Models',
  description: 'The haircut pictures that customers choose from in the app.',
  gender: 'Gender',
  length: 'Length',
  genders: { female: 'Female', male: 'Male', other: 'Other', unstated: 'Unstated' } satisfies Record<Gender, string>,
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' } satisfies Record<HairLength, string>,
  drop: {
    title: 'Drop pictures here',
    hint: (size: string, megapixels: number): string =>
      `JPEG, PNG, WebP or AVIF, up to ${size} and ${megapixels} megapixels each. Location data is removed.`,
    choose: 'Choose pictures',
  },
  queue: {
    title: 'Tag and upload',
    description: 'Customers filter by these tags.',
    choose: 'Choose',
    allGenders: 'Gender for all',
    allLengths: 'Length for all',
    untagged: 'Choose a gender and a length',
    tooLarge: (size: string): string => `The file is larger than ${size}`,
    uploading: 'Uploading…',
    upload: (count: number): string => `Upload ${counted(count, 'picture')}`,
    uploaded: (count: number): string => `${counted(count, 'model')} added to the app`,
  },
  gallery: {
    label: 'Models',
    any: 'All',
    status: 'Status',
    statuses: { active: 'In the app', inactive: 'Deactivated' },
    filter: (tag: string): string => `Filter by ${tag.toLowerCase()}`,
    count: (count: number): string => counted(count, 'model'),
    picture: (gender: string, length: string): string => `Cut model: ${gender}, ${length}`,
    deactivate: 'Deactivate',
    reactivate: 'Reactivate',
    more: 'Show more',
    empty: { title: 'No models yet', description: 'Add a few pictures above, and they appear in the app at once.' },
    noMatch: { title: 'No model matches', description: 'Try other filters.' },
  },
};
