import { BookOpen, LogOut } from 'lucide-react';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { NavLink, Outlet, useBlocker, useLocation } from 'react-router';
import type { Operator } from '#domain/api/operators';
import { ConfirmDialog } from '../components/Dialog';
import { Brand } from '../components/Doorway';
import { LanguageSelect } from '../components/LanguageSelect';
import { Toasts } from '../components/Notice';
import { useAppDispatch, useAppSelector, useAuth } from '../store/hooks';
import { toastDismissed } from '../store/toasts';
import { drafts } from '../utils/drafts';
import { useWords } from '../utils/strings';
import { isOpenTo, PAGES } from './pages';
import styles from './Shell.module.css';

function DiscardDialog({ onDiscard, onStay }: { onDiscard: () => void; onStay: () => void }): ReactElement {
  const { t } = useWords();
  const question = drafts.isOnScreen('feedKey') ? 'feedKeys.leave' : 'common.leave';
  const discard = (): void => {
    drafts.clear();
    onDiscard();
  };
  return (
    <ConfirmDialog
      title={t(`${question}.title`)}
      confirmLabel={t(`${question}.discard`)}
      cancelLabel={t(`${question}.stay`)}
      onConfirm={discard}
      onCancel={onStay}
    >
      <p>{t(`${question}.body`)}</p>
    </ConfirmDialog>
  );
}

/** Asks before a move to another page, or the closing of the tab, would drop unsaved edits. */
function LeaveGuard(): ReactElement | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname && drafts.isEditing(),
  );
  useEffect(() => {
    const warn = (event: Event): void => void (drafts.isEditing() && event.preventDefault());
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, []);
  return blocker.state === 'blocked' ? <DiscardDialog onDiscard={blocker.proceed} onStay={blocker.reset} /> : null;
}

export function Shell({ operator }: { operator: Operator }): ReactElement {
  const { t } = useWords();
  const auth = useAuth();
  const dispatch = useAppDispatch();
  const toasts = useAppSelector((state) => state.toasts);
  const dismissToast = useCallback((id: string) => dispatch(toastDismissed(id)), [dispatch]);
  const [confirmingSignOut, setConfirmingSignOut] = useState(false);
  const { pathname } = useLocation();
  const main = useRef<HTMLElement>(null);

  useEffect(() => {
    document.querySelector('header [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
    scrollTo(0, 0);
    // A page that wants a field focused has already taken the focus.
    if (!main.current?.contains(document.activeElement)) main.current?.focus({ preventScroll: true });
  }, [pathname]);

  const signOut = (): void => {
    if (drafts.isEditing()) return setConfirmingSignOut(true);
    drafts.clear();
    void auth.signOut();
  };

  return (
    <div className={styles.shell}>
      <header className={styles.signboard} data-signboard>
        <Brand />
        <nav aria-label={t('common.nav.label')}>
          {PAGES.filter((page) => isOpenTo(operator, page)).map(
            ({ path, tab }) =>
              tab && (
                <NavLink key={path} to={`/${path}`} className={styles.tab}>
                  <tab.icon />
                  {t(`common.nav.${tab.name}`)}
                </NavLink>
              ),
          )}
        </nav>
        <div className={styles.account}>
          <p className="caption">
            <strong>{t(`common.roles.${operator.role}`)}</strong> {operator.email}
          </p>
          <NavLink to="/guide" className={styles.tab}>
            <BookOpen />
            {t('common.nav.guide')}
          </NavLink>
          <LanguageSelect className={styles.language} />
          <button type="button" className={styles.tab} title={operator.email} onClick={signOut}>
            <LogOut />
            {t('common.nav.signOut')}
          </button>
        </div>
      </header>
      <main ref={main} tabIndex={-1}>
        <Outlet context={operator} />
      </main>
      <Toasts toasts={toasts} onDismiss={dismissToast} />
      <LeaveGuard />
      {confirmingSignOut && <DiscardDialog onDiscard={auth.signOut} onStay={() => setConfirmingSignOut(false)} />}
    </div>
  );
}
