import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { z } from 'zod';
import { Email } from '#domain/api/common';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/Remote';
import { useAppSelector, useAuth } from '../../store/hooks';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { signInProblemOf, withoutLinkParams, type SignInProblem } from '../../utils/services/auth';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

interface AddressFormProps {
  action: string;
  problem?: SignInProblem;
  onSubmit: (email: string) => Promise<void>;
}

function AddressForm({ action, problem, onSubmit }: AddressFormProps): ReactElement {
  const { t } = useWords();
  const { register, handleSubmit, formState } = useCheckedForm({ resolver: resolverOf(z.object({ email: Email })) });
  return (
    <form className="stack" noValidate onSubmit={handleSubmit(({ email }) => onSubmit(email))}>
      <TextField
        label={t('signIn.email')}
        type="email"
        autoComplete="email"
        autoFocus
        error={formState.errors.email?.message}
        {...register('email')}
      />
      {problem && <Notice tone="bad">{t(`signIn.problem.${problem}`)}</Notice>}
      <Button type="submit" variant="primary" busy={formState.isSubmitting}>
        {action}
      </Button>
    </form>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useWords();
  const auth = useAuth();
  const expired = useAppSelector((state) => state.session.expired);
  const isDemo = useAppSelector((state) => state.settings.isDemo);
  const [sentTo, setSentTo] = useState<string>();
  const [problem, setProblem] = useState<SignInProblem>();

  const send = async (email: string): Promise<void> => {
    setProblem(undefined);
    try {
      await auth.sendLink(email, location.href);
      setSentTo(email);
    } catch (error) {
      setProblem(signInProblemOf(error));
    }
  };

  if (sentTo) {
    return (
      <Doorway title={t('signIn.sentTitle')}>
        <p role="status">{t('signIn.sent', { email: sentTo })}</p>
        {isDemo && (
          <Notice>
            {t('signIn.demo.noEmail')} <a href="/demo/">{t('signIn.demo.openPage')}</a>
          </Notice>
        )}
        <Button onClick={() => setSentTo(undefined)}>{t('signIn.startAgain')}</Button>
      </Doorway>
    );
  }
  return (
    <Doorway title={t('signIn.title')}>
      {expired && <Notice tone="warn">{t('signIn.expired')}</Notice>}
      <p className="soft">{t('signIn.intro')}</p>
      {isDemo && <Notice>{t('signIn.demo.admin')}</Notice>}
      <AddressForm action={t('signIn.send')} problem={problem} onSubmit={send} />
    </Doorway>
  );
}

/** Where an emailed link lands. It asks for the address when another browser asked for the link. */
export function SignInLinkScreen(): ReactElement {
  const { t } = useWords();
  const auth = useAuth();
  const navigate = useNavigate();
  const { pathname, search } = useLocation();
  const signedIn = useAppSelector((state) => Boolean(state.session.email));
  const [knownAddress] = useState(auth.addressAwaitingLink);
  const [problem, setProblem] = useState<SignInProblem>();

  const dropLink = useCallback(
    () => navigate({ pathname, search: withoutLinkParams(search) }, { replace: true }),
    [navigate, pathname, search],
  );
  const complete = useCallback(
    (email: string) =>
      auth.completeSignIn(email, location.href).then(dropLink, (error) => setProblem(signInProblemOf(error))),
    [auth, dropLink],
  );

  useEffect(() => {
    if (knownAddress) void complete(knownAddress);
  }, [knownAddress, complete]);

  if (knownAddress && !problem) {
    return (
      <Doorway title={t('signIn.title')}>
        <Loading />
      </Doorway>
    );
  }
  return (
    <Doorway title={t('signIn.confirmTitle')}>
      <p className="soft">{t('signIn.confirmIntro')}</p>
      <AddressForm action={t('signIn.confirm')} problem={problem} onSubmit={complete} />
      <Button variant="quiet" onClick={dropLink}>
        {signedIn ? t('signIn.staySignedIn') : t('signIn.startAgain')}
      </Button>
    </Doorway>
  );
}
