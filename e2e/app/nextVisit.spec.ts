import { HOUR_MS } from '#domain/time';
import { cornersPicture } from '../../test/pictures.ts';
import { createStore, expect, newBarcode, test } from '../support/index.ts';
import { doubleTap, tap } from '../support/touch.ts';
import { chartPhoto, newChart, saveAs, setZones, slider } from './chartControls.ts';
import { button, openTab } from './controls.ts';
import { seen, signIn } from './customer.ts';
import { review } from './review.ts';

test.use({ hasTouch: true, permissions: ['camera', 'notifications'] });

test("by touch: today's cut is kept once with no signal, and the chart last shown leads the list", async ({
  page,
  context,
  demo,
  camera,
}) => {
  await demo.setClock('2031-06-10T01:00:00Z');
  await camera.show(await cornersPicture());
  await newChart(page);
  await setZones(page, { Top: 80 });
  await saveAs(page, 'My usual');
  await tap(page, button(page, 'Show My usual to stylist'));
  await tap(page, button(page, 'Close'));

  const email = 'regular@example.com';
  const body = { barcode: await newBarcode(demo, await createStore(demo)), forChild: false };
  await demo.call('POST', '/tickets', { token: await demo.signIn(email), body });
  await demo.advanceClock(HOUR_MS);
  await signIn(page, demo, email);
  await tap(page, button(page, /^Start survey/));
  for (const question of [1, 2, 3, 4, 5]) {
    await expect(seen(page, `Question ${question} of 5`)).toBeVisible();
    await tap(page, page.getByRole('radio', { name: ', 5 of 5' }));
  }
  await tap(page, button(page, 'Submit and get my stamp'));
  await button(page, 'Keep today’s cut').scrollIntoViewIfNeeded();
  await review(page, 'stamps-next-visit');

  await context.setOffline(true);
  await doubleTap(page, page.getByRole('switch', { name: 'Remind me to get a cut' }));
  await expect(seen(page, 'Next reminder: Thu 10 Jul at 10:00')).toBeVisible();
  await doubleTap(page, button(page, 'Keep today’s cut'));
  await doubleTap(page, button(page, 'Take photo'));
  await expect(chartPhoto(page)).toBeVisible();
  await expect(slider(page, 'Top')).toHaveValue('80');
  const title = page.getByLabel('Title', { exact: true });
  await expect(title).toHaveValue('Cut of 10 Jun 2031');
  await title.fill('Summer');
  await doubleTap(page, button(page, 'Save'));
  await expect(seen(page, 'Kept in your charts as “Summer”.')).toBeVisible();
  await context.setOffline(false);

  await page.reload();
  await expect(seen(page, 'Stamp earned. Thank you!')).toBeVisible();
  await expect(seen(page, 'For your next visit')).toBeHidden();
  await tap(page, button(page, 'Back'));
  await openTab(page, 'Chart');
  await expect(button(page, /^Edit /)).toHaveText([/^My usual/, /^Summer/]);
  await expect(seen(page, /^Last shown /)).toBeVisible();
  await review(page, 'charts-last-shown');
});
