import type { ReactElement } from 'react';
import { NOTE_LENGTH, TITLE_LENGTH } from '#domain/chart';
import { TextField } from '../../../components/ui';
import { strings } from '../../../utils/strings';
import { useDraftField } from './useDraftField';

export function DetailsSection(): ReactElement {
  const words = strings.charts.editor;
  const [title, setTitle] = useDraftField('title');
  const [note, setNote] = useDraftField('note');
  return (
    <>
      <TextField
        label={words.title}
        placeholder={words.titleExample}
        value={title}
        onChangeText={setTitle}
        maxLength={TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        label={words.note}
        placeholder={words.noteExample}
        value={note}
        onChangeText={setNote}
        maxLength={NOTE_LENGTH}
        multiline
      />
    </>
  );
}
