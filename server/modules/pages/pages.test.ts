import { expect, it } from 'vitest';
import { describeApi } from '../../testing/describeApi.ts';
import { KEEP_DAYS } from '../feed/rules/events.ts';
import { PAGE_NAMES } from './service.ts';

describeApi('the public pages', (api) => {
  const read = async (path: string, headers = {}) => (await api.anonymous.get(path, headers)).body as string;
  const save = (body: object) => api.admin.put('/operator/chain', body);

  it('name the chain and its contact in each language, with no script and nothing left to fill in', async () => {
    await save({ name: 'Cuts <&> {{hashDays}}', supportContact: 'help@example.com' });
    for (const page of PAGE_NAMES) {
      for (const language of ['en', 'ja']) {
        const { status, headers, body } = await api.anonymous.get(`/${page}?lang=${language}`);
        expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
        expect(headers['content-security-policy']).toContain("default-src 'none'");
        expect(body).toContain(`<html lang="${language}">`);
        expect(body).toContain('<a href="mailto:help@example.com">');
        expect(body.replaceAll('Cuts &lt;&amp;&gt; {{hashDays}}', '')).not.toMatch(/Cuts|{{|undefined|<script/);
        expect(/[ぁ-ん]/.test(body)).toBe(language === 'ja');
      }
    }
  });

  it('follow the browser’s language unless the address names one, and are English for any other', async () => {
    const language = async (query: string, accepted: string) =>
      /<html lang="(\w+)"/.exec(await read(`/support${query}`, { 'accept-language': accepted }))![1];
    expect(await language('', 'fr-FR,ja;q=0.8,en;q=0.5')).toBe('ja');
    expect(await language('?lang=en', 'ja')).toBe('en');
    expect(await language('?lang=ja&lang=en', 'en')).toBe('ja');
    expect(await language('?lang=xx', 'fr')).toBe('en');
  });

  it('show the chain’s own text as text, in another language where that is all it has', async () => {
    await save({ policies: { privacy: { ja: '# 方針\r\n\r\n<script>x</script>\n- 一\n- 二' }, terms: { en: '' } } });
    const own = '<h2>方針</h2><p>&lt;script&gt;x&lt;/script&gt;</p><ul><li>一</li><li>二</li></ul>';
    expect(await read('/privacy?lang=ja')).toContain(own);
    expect(await read('/privacy?lang=en')).toContain(own);
    expect(await read('/terms')).toContain('You can scan up to 3 a day');
  });

  it('say how long the ticket machines’ records are kept', async () => {
    expect(await read('/privacy?lang=en')).toMatch(new RegExp(`ticket machines.*deleted after ${KEEP_DAYS / 7} weeks`));
    expect(await read('/privacy?lang=ja')).toMatch(new RegExp(`券売機の記録.*${KEEP_DAYS / 7}週間後に削除`));
  });

  it('keep the code of a sign-in link that missed the app to themselves', async () => {
    const { body, headers } = await api.anonymous.get('/sign-in-help?oobCode=SECRET&mode=signIn');
    expect(body).not.toContain('SECRET');
    expect(headers['referrer-policy']).toBe('no-referrer');
  });
});
