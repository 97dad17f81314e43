import type { ReactElement } from 'react';
import { NOTE_LENGTH, TITLE_LENGTH } from '../../../utils/chart/chart';
import { TextField } from '../../../components/ui';
import { selectStylistLanguages } from '../../../store/charts/stylistLanguages';
import { useAppSelector } from '../../../store/hooks';
import { useWords } from '../../../utils/strings';
import { useDraftField } from './useDraftField';

export function DetailsSection(): ReactElement {
  const { t, language } = useWords();
  const isForeign = useAppSelector((state) =>
    selectStylistLanguages(state, language).some((each) => each !== language),
  );
  const [title, setTitle] = useDraftField('title');
  const [note, setNote] = useDraftField('note');
  return (
    <>
      <TextField
        label={t('charts.editor.title')}
        placeholder={t('charts.editor.titleExample')}
        value={title}
        onChangeText={setTitle}
        maxLength={TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        label={t('charts.editor.note')}
        placeholder={t('charts.editor.noteExample')}
        value={note}
        onChangeText={setNote}
        maxLength={NOTE_LENGTH}
        hint={isForeign ? t('charts.editor.noteUntranslated') : undefined}
        multiline
      />
    </>
  );
}
