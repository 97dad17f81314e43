import { useState, type ReactElement } from 'react';
import { Button, TextField } from '../../components/ui';
import { useWords } from '../../utils/strings';

// Catches slips only. Firebase decides what an address is, and Japanese carriers have allowed odd dots before the @.
const LOOKS_LIKE_EMAIL = /^[^\s@,]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

interface EmailFormProps {
  text: string;
  action: string;
  busy: boolean;
  onChange(text: string): void;
  onSubmit(email: string): void;
}

export function EmailForm({ text, action, busy, onChange, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useWords();
  const [refusedText, setRefusedText] = useState<string>();

  function submit(): void {
    const email = text.normalize('NFKC').trim().toLowerCase();
    if (!LOOKS_LIKE_EMAIL.test(email)) setRefusedText(text);
    else if (!busy) onSubmit(email);
  }

  return (
    <>
      <TextField
        label={t('me.signIn.email')}
        error={text === refusedText ? t('me.signIn.badEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={action} busy={busy} onPress={submit} />
    </>
  );
}
