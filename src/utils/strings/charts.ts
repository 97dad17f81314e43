import { stepOf, type Measure, type PhotoSource } from '#domain/chart';

const DIAL_WORDS = ['Just tidy', 'Freshen up', 'Some change', 'New shape', 'Big change'] as const;
const ZONE_WORDS = ['Trim', 'A little off', 'Medium', 'A lot off', 'Short'] as const;

function word(measure: Measure, amount: number): string {
  return (measure === 'dial' ? DIAL_WORDS : ZONE_WORDS)[stepOf(amount)];
}

export const charts = {
  untitled: 'Untitled chart',
  measure: { dial: 'Overall', fringe: 'Fringe', sides: 'Sides', top: 'Top', back: 'Back' } satisfies Record<
    Measure,
    string
  >,
  word,
  spokenAmount: (measure: Measure, amount: number): string => `${amount}, ${word(measure, amount)}`,
  less: 'Less change',
  more: 'More change',
  photo: { label: 'Chart photo', missing: 'Photo no longer on this device' },
  list: {
    title: 'My charts',
    new: 'New',
    emptyTitle: 'No charts yet',
    empty: 'Show your stylist the cut you want, with no need to find the words.',
    show: 'Show',
    showChart: (title: string): string => `Show ${title} to stylist`,
    editChart: (title: string, change: string, date: string): string => `Edit ${title}, ${change}, ${date}`,
    unsaved: (title: string): string => `You have unsaved changes to “${title}”.`,
    resume: 'Continue',
  },
  editor: {
    newTitle: 'New chart',
    editTitle: 'Edit chart',
    source: { camera: 'Camera', model: 'Models', library: 'Library' } satisfies Record<PhotoSource, string>,
    addPhoto: 'Add a photo of the cut you want',
    removePhoto: 'Remove photo',
    cameraDenied: 'Camera access is off.',
    libraryDenied: 'Photo access is off.',
    photoFailed: 'That photo could not be added. Try another, or free some space on this device.',
    dialHeading: 'How big a change today?',
    zonesHeading: 'How much off?',
    title: 'Title',
    titleExample: 'My usual',
    note: 'Note for the stylist',
    noteExample: 'Keep it over the ears',
    show: 'Show to stylist',
    duplicate: 'Duplicate',
    copySuffix: ' (copy)',
    done: { save: 'Chart saved', duplicate: 'Copy saved. You are now editing the copy.', delete: 'Chart deleted' },
    delete: 'Delete',
    deleteTitle: 'Delete this chart?',
    deleteConfirm: 'Delete chart',
    deleteMessage: 'The chart and its photo are only on this device. This cannot be undone.',
    failed: {
      save: 'The chart could not be saved. Your changes are still here. Free some space and try again.',
      duplicate: 'The copy could not be saved. Free some space and try again.',
      delete: 'The chart could not be deleted. Try again.',
    },
  },
  camera: {
    title: 'Camera',
    hint: { front: 'Saved as your stylist sees you, not as in a mirror.', back: 'Get the whole haircut in the frame.' },
    shutter: 'Take photo',
    flip: 'Switch camera',
    unavailableTitle: 'The camera did not start',
    unavailable: 'Another app may be using it. Try again, or go back and choose Models or Library.',
    failed: 'The photo could not be taken. Try again.',
  },
  models: {
    title: 'Cut models',
    gender: 'Gender',
    length: 'Length',
    offline: 'Models unavailable offline',
    emptyTitle: 'No models here',
    emptyFiltered: 'Nothing matches these filters.',
    empty: 'None have been added yet. Use the camera or your library instead.',
    showAll: 'Show all models',
    tile: (position: number, description: string): string => `Model ${position}: ${description}`,
    noPicture: 'No picture. Tap to retry.',
    failed: 'That picture could not be downloaded. Check your signal and try again.',
  },
  show: { untitled: 'The cut I would like', closeHint: 'Tap anywhere to close' },
};
