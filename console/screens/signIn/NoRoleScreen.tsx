import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { useAuth } from '../../store/hooks';
import { strings } from '../../utils/strings';

interface Props {
  email: string;
  checking: boolean;
  onCheck: () => void;
}

export function NoRoleScreen({ email, checking, onCheck }: Props): ReactElement {
  const auth = useAuth();
  return (
    <Doorway title={strings.signIn.noRoleTitle}>
      <p>{strings.signIn.noRole(email)}</p>
      <Button variant="primary" busy={checking} onClick={onCheck}>
        {strings.signIn.checkAgain}
      </Button>
      <Button onClick={auth.signOut}>{strings.common.nav.signOut}</Button>
    </Doorway>
  );
}
