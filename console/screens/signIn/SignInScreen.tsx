import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { z } from 'zod';
import { Email } from '#domain/api/common';
import { Button } from '../../components/Button';
import { Doorway } from '../../components/Doorway';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/Remote';
import { useAppSelector, useAuth } from '../../store/hooks';
import { signInProblemOf, withoutLinkParams, type SignInProblem } from '../../utils/services/auth';
import { strings } from '../../utils/strings';

const words = strings.signIn;

interface AddressFormProps {
  action: string;
  problem?: SignInProblem;
  onSubmit: (email: string) => Promise<void>;
}

function AddressForm({ action, problem, onSubmit }: AddressFormProps): ReactElement {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(z.object({ email: Email })) });
  return (
    <form className="stack" noValidate onSubmit={handleSubmit(({ email }) => onSubmit(email))}>
      <TextField
        label={words.email}
        type="email"
        autoComplete="email"
        autoFocus
        error={formState.errors.email?.message}
        {...register('email')}
      />
      {problem && <Notice tone="bad">{words.problem[problem]}</Notice>}
      <Button type="submit" variant="primary" busy={formState.isSubmitting}>
        {action}
      </Button>
    </form>
  );
}

export function SignInScreen(): ReactElement {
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
      <Doorway title={words.sentTitle}>
        <p role="status">{words.sent(sentTo)}</p>
        {isDemo && (
          <Notice>
            {words.demo.noEmail} <a href="/demo/">{words.demo.openPage}</a>
          </Notice>
        )}
        <Button onClick={() => setSentTo(undefined)}>{words.startAgain}</Button>
      </Doorway>
    );
  }
  return (
    <Doorway title={words.title}>
      {expired && <Notice tone="warn">{words.expired}</Notice>}
      <p className="soft">{words.intro}</p>
      {isDemo && <Notice>{words.demo.admin}</Notice>}
      <AddressForm action={words.send} problem={problem} onSubmit={send} />
    </Doorway>
  );
}

/** Where an emailed link lands. It asks for the address when another browser asked for the link. */
export function SignInLinkScreen(): ReactElement {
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
      <Doorway title={words.title}>
        <Loading />
      </Doorway>
    );
  }
  return (
    <Doorway title={words.confirmTitle}>
      <p className="soft">{words.confirmIntro}</p>
      <AddressForm action={words.confirm} problem={problem} onSubmit={complete} />
      <Button variant="quiet" onClick={dropLink}>
        {signedIn ? words.staySignedIn : words.startAgain}
      </Button>
    </Doorway>
  );
}
