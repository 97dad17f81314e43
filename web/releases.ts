import { MINUTE_MS } from '#domain/time';

/** Long enough that nobody is in the photo picker, or fetching a sign-in link from their mail. */
const AWAY_MS = 30 * MINUTE_MS;

// A reload would lose a sign-in that is under way.
let isIdle = !location.search.includes('oobCode');
for (const touch of ['pointerdown', 'keydown']) addEventListener(touch, () => (isIdle = false), { capture: true });

/**
 * Keeps the app's files for use with no signal, and moves to a new release by itself. That takes a reload, so it waits
 * until nobody is using the page: before the first touch, or after a long time away.
 */
export async function followReleases(): Promise<void> {
  // Browsers offer service workers only over HTTPS and on loopback.
  const registration = await navigator.serviceWorker
    ?.register(`${import.meta.env.BASE_URL}sw.js`)
    .catch(() => undefined);
  if (!registration) return;

  let leftAt = 0;
  let isOutdated = false;
  const moveOn = (): void => {
    if (isIdle && isOutdated) location.reload();
    else if (isIdle) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  };

  const followInstall = (): void => registration.installing?.addEventListener('statechange', moveOn);
  registration.addEventListener('updatefound', followInstall);
  let hadRelease = Boolean(navigator.serviceWorker.controller);
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hadRelease;
    hadRelease = true;
    moveOn();
  });
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return void (leftAt = Date.now());
    isIdle ||= leftAt > 0 && Date.now() - leftAt > AWAY_MS;
    registration.update().catch(() => undefined);
    moveOn();
  });
  followInstall();
  moveOn();
}
