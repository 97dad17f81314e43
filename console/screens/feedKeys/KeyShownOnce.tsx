import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useToast } from '../../store/hooks';
import { useAskBeforeLeaving } from '../../utils/hooks/useAskBeforeLeaving';
import { useWords } from '../../utils/strings';

export interface MadeKey {
  name: string;
  key: string;
}

export function KeyShownOnce({ made, onDone }: { made: MadeKey; onDone: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  useAskBeforeLeaving('feedKey');
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(made.key).then(
      () => toast(t('feedKeys.shown.copied')),
      () => toast(t('feedKeys.shown.notCopied'), 'bad'),
    );

  return (
    <Card title={t('feedKeys.shown.title', { name: made.name })}>
      <Notice tone="warn">{t('feedKeys.shown.once')}</Notice>
      <TextField
        label={t('feedKeys.shown.key')}
        hint={t('feedKeys.shown.usage', { address: `${location.origin}/feed/events` })}
        value={made.key}
        readOnly
        autoFocus
        spellCheck={false}
        onFocus={({ target }) => target.select()}
      />
      <div className="row">
        <Button variant="primary" icon={Copy} onClick={copy}>
          {t('feedKeys.shown.copy')}
        </Button>
        <Button onClick={onDone}>{t('feedKeys.shown.done')}</Button>
      </div>
    </Card>
  );
}
