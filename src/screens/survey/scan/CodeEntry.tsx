import { useState, type ReactElement } from 'react';
import { parseBarcode } from '#domain/barcode';
import { Button, TextField } from '../../../components/ui';
import { useWords } from '../../../utils/strings';

interface CodeEntryProps {
  text: string;
  onChange(text: string): void;
  onTicket(barcode: string): void;
}

export function CodeEntry({ text, onChange, onTicket }: CodeEntryProps): ReactElement {
  const { t } = useWords();
  const [refusedText, setRefusedText] = useState<string>();

  function submit(): void {
    const barcode = parseBarcode(text);
    if (barcode) onTicket(barcode.canonical);
    else setRefusedText(text);
  }

  return (
    <>
      <TextField
        label={t('survey.scan.code')}
        hint={t('survey.scan.codeHint')}
        error={text === refusedText ? t('survey.scan.badCode') : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Button label={t('survey.scan.next')} onPress={submit} />
    </>
  );
}
