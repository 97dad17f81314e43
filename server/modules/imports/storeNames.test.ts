import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { storeName } from '#domain/storeNames';
import { describeApi } from '../../testing/describeApi.ts';
import { importer } from '../../testing/importer.ts';

const fixture = (name: string): Buffer =>
  readFileSync(new URL(`../../../test/fixtures/imports/${name}`, import.meta.url));
const translations = { en: { name: 'Shibuya' }, ja: { name: '渋谷駅前店' } };

describeApi('importing what stores and zones are called', (api) => {
  const { send, stored, problems } = importer(api);
  const seen = async () => {
    const [store] = (await api.anonymous.get('/stores')).body.stores;
    return [storeName(store, 'en'), storeName(store, 'ja')];
  };

  it('changes the name in its own language, previews that alone, and then changes nothing', async () => {
    await api.addStore({ code: '1', name: 'Shibuya', translations: { ja: translations.ja } });
    expect((await send('code,店舗名\n1,渋谷駅前店')).body.unchanged).toBe(1);

    const file = 'code,店舗名\n1,渋谷本店';
    expect((await send(file, {}, '?dryRun=true')).body.preview.changes[0].details).toEqual([
      'name_ja: 渋谷駅前店 → 渋谷本店',
    ]);
    await send(file);
    expect(await seen()).toEqual(['Shibuya', '渋谷本店']);
    expect((await send(file)).body.unchanged).toBe(1);
  });

  it('shows a name that was edited in an export', async () => {
    await api.addStore({ code: '1', name: 'Shibuya', translations });
    const file = String((await api.admin.get('/operator/exports/stores')).bytes).replace('Shibuya', 'Shibuya East');
    await send(file);
    expect((await send(file)).body.unchanged).toBe(1);
    expect(await seen()).toEqual(['Shibuya East', '渋谷駅前店']);
  });

  it('knows a store that lost its zeros by any of its names or its place, and tells of other lookalikes', async () => {
    await api.addStore({ code: '001', name: 'Shibuya', translations, lat: 35.7, lon: 139.8 });
    const row = (cells: string) => `code,name,lat,lon,timeZone,seats,hours\n1,${cells},Asia/Tokyo,4,10-20`;
    for (const file of [fixture('lost-zeros.csv'), row('渋谷 駅前,35,139'), row('Renamed,35.7,139.8')]) {
      expect(await problems(file)).toEqual([expect.stringMatching(/1 looks like store 001 with other leading zeros/)]);
    }
    expect((await send(row('Ebisu,35,139'))).body).toMatchObject({ created: 1, codedNotes: [{ code: 'other_zeros' }] });
  });

  it('reads zones as people name them', async () => {
    const names = ['日本', '日本標準時', 'Tokyo', 'Japan Standard Time', '(UTC+09:00) 大阪、札幌、東京', 'アジア/東京'];
    const rows = names.map((zone, at) => `N${at},A,35.6,139.7,${zone},4,10-20`);
    await send(`${fixture('zone-names.csv')}${rows.join('\n')}`);
    expect((await stored()).map(({ timeZone }) => timeZone)).toEqual(Array(8).fill('Asia/Tokyo'));
    for (const zone of ['UTC+9', 'アメリカ合衆国', '東京/ソウル', 'constructor']) {
      expect(await problems(`code,timeZone\nF1,${zone}`)).toEqual([expect.stringContaining('not a time zone')]);
    }
  });
});
