import { useState, type ReactElement } from 'react';
import { parseBarcode } from '#domain/barcode';
import { Button, TextField } from '../../../components/ui';
import { strings } from '../../../utils/strings';

const words = strings.survey.scan;

interface CodeEntryProps {
  text: string;
  onChange(text: string): void;
  onTicket(barcode: string): void;
}

export function CodeEntry({ text, onChange, onTicket }: CodeEntryProps): ReactElement {
  const [refusedText, setRefusedText] = useState<string>();

  function submit(): void {
    const barcode = parseBarcode(text);
    if (barcode) onTicket(barcode.canonical);
    else setRefusedText(text);
  }

  return (
    <>
      <TextField
        label={words.code}
        hint={words.codeHint}
        error={text === refusedText ? words.badCode : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Button label={words.next} onPress={submit} />
    </>
  );
}
