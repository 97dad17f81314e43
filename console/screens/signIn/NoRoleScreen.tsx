import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { useAuth } from '../../store/hooks';
import { useWords } from '../../utils/strings';

interface Props {
  email: string;
  checking: boolean;
  onCheck: () => void;
}

export function NoRoleScreen({ email, checking, onCheck }: Props): ReactElement {
  const { t } = useWords();
  const auth = useAuth();
  return (
    <Doorway title={t('signIn.noRoleTitle')}>
      <p>{t('signIn.noRole', { email })}</p>
      <Button variant="primary" busy={checking} onClick={onCheck}>
        {t('signIn.checkAgain')}
      </Button>
      <Button onClick={auth.signOut}>{t('common.nav.signOut')}</Button>
    </Doorway>
  );
}
