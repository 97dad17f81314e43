import type { Page } from '@playwright/test';

/** A row of the app's storage. What the app stores by itself lags behind the screen, so a restart has to wait for it. */
export const storedRow = (page: Page, key: string) =>
  page.evaluate(
    (row) =>
      new Promise<string | undefined>((resolve) => {
        const opening = indexedDB.open('haircut-salon');
        opening.onsuccess = () => {
          const request = opening.result.transaction('entries').objectStore('entries').get(row);
          request.onsuccess = () => resolve(request.result);
        };
      }),
    key,
  );
