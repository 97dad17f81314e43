import { useEffect, type ReactElement } from 'react';
import { NotificationBanners } from '../components/device/NotificationBanners';
import { REMINDER_ID, ticketIdOf } from '../store/alerts/ids';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { linkShown, selectSignIn } from '../store/session/signInSlice';
import { notifications } from '../utils/device/notifications/notifications';
import { navigationRef } from './stack';

/** Elsewhere an ended session waits to be noticed: a chart may be in front of the stylist. */
const ACCOUNT_SCREENS = ['Survey', 'Me', 'Scan', 'SurveyGame', 'Stamps'];

const currentScreen = (): string => navigationRef.getCurrentRoute()?.name ?? '';

function openAlert(id: string): void {
  const ticketId = ticketIdOf(id);
  // The survey opens on top, so that an edit under way is still there afterwards.
  if (ticketId) navigationRef.navigate('SurveyGame', { ticketId });
  else if (id === REMINDER_ID) navigationRef.navigate('Tabs', { screen: 'Forecast' }, { pop: true });
}

function openSignInForLink(): void {
  if (currentScreen() === 'SignIn') return;
  // A link for a deletion stays one, also when it has to be asked for again.
  const then = ({ Chart: 'Survey', DeleteAccount: 'DeleteAccount' } as const)[currentScreen()];
  navigationRef.navigate('SignIn', then && { then });
}

/** Leads to the right screen after a notification's tap, a sign-in link or the end of a session. */
export function VisitLinks(): ReactElement {
  const dispatch = useAppDispatch();
  const linkUnshown = useAppSelector((state) => selectSignIn(state).linkUnshown);
  const expired = useAppSelector((state) => selectSignIn(state).expired);

  useEffect(() => notifications.onTap(openAlert), []);
  useEffect(() => {
    if (!linkUnshown) return;
    openSignInForLink();
    dispatch(linkShown());
  }, [linkUnshown, dispatch]);
  useEffect(() => {
    if (expired && ACCOUNT_SCREENS.includes(currentScreen())) navigationRef.navigate('SignIn');
  }, [expired]);

  return <NotificationBanners />;
}
