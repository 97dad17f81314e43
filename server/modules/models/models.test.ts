import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { sharedData, skipSharedData } from '../../../test/demo/sharedData.ts';
import { diskImageStore } from '../../adapters/diskImageStore.ts';
import { auditLog } from '../../db/schema/audit.ts';
import { storageRoutes } from '../../demo/storageRoutes.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { upload } from '../../testing/uploads.ts';
import { preparePicture } from './picture.ts';

const folder = mkdtempSync(join(tmpdir(), 'models-'));
const images = diskImageStore(join(folder, 'images'));
afterAll(() => rmSync(folder, { recursive: true }));

const TAGS = { gender: 'female', length: 'short' };
const picture = (width = 60, height = 80, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

describe('preparing a picture', () => {
  it('shrinks it, turns it upright and drops its metadata', async () => {
    const photo = picture(3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 0/1' } });
    const stored = await sharp(await preparePicture(await photo.jpeg().toBuffer())).metadata();

    expect(stored).toMatchObject({ format: 'jpeg', width: 800, height: 1200 });
    expect([stored.exif, stored.orientation, stored.icc, stored.xmp]).toEqual(Array(4).fill(undefined));
  });

  it('puts white behind transparency', async () => {
    const stored = await preparePicture(await picture(8, 8, '#00000000').png().toBuffer());
    expect([...(await sharp(stored).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  it.skipIf(skipSharedData).each([2, 3, 4, 5, 6, 7, 8])('stands EXIF orientation %i upright', async (turn) => {
    const thumbnail = async (number: number) => {
      const stored = await preparePicture(readFileSync(sharedData(`photos/Portrait_${number}.jpg`)));
      return sharp(stored).resize(16, 24, { fit: 'fill' }).greyscale().raw().toBuffer();
    };
    const [upright, turned] = await Promise.all([thumbnail(1), thumbnail(turn)]);
    const difference = upright.reduce((sum, value, at) => sum + Math.abs(value - turned[at]!), 0) / upright.length;
    expect(difference).toBeLessThan(5);
  });

  it('names what is wrong with a file', async () => {
    const whole = await picture(600, 800).jpeg().toBuffer();
    const huge = await sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } })
      .png({ compressionLevel: 1 })
      .toBuffer();
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    await expect(preparePicture(Buffer.alloc(0))).rejects.toThrow('empty');
    await expect(preparePicture(Buffer.from('a note'))).rejects.toThrow('not a JPEG');
    await expect(preparePicture(drawing)).rejects.toThrow('not a JPEG');
    await expect(preparePicture(whole.subarray(0, whole.length / 2))).rejects.toThrow('damaged');
    await expect(preparePicture(huge)).rejects.toThrow('8000 × 7000, which is more than 50 megapixels');
  });

  it('takes fewer pixels of a kind that needs much memory to decode', async () => {
    const refusalOf = async (made: Sharp) => preparePicture(await made.toBuffer()).catch(({ values }) => values);
    const deep = (width: number, height: number) => picture(width, height).toColourspace('rgb16');
    const refusals = await Promise.all([
      refusalOf(picture(4200, 4200).jpeg({ progressive: true, chromaSubsampling: '4:4:4' })),
      refusalOf(deep(4200, 3000).png({ progressive: true, compressionLevel: 1 })),
      refusalOf(deep(30_000, 420).png({ compressionLevel: 1 })),
    ]);
    expect(refusals).toMatchObject([16, 12, 12].map((megapixels) => ({ reason: 'too_many_pixels', megapixels })));
  });
});

describeApi(
  'cut models',
  (api) => {
    const add = async (tags = TAGS) =>
      api.admin.post('/operator/models', upload(await picture().png().toBuffer(), tags));
    const listed = async (query = '') =>
      (await api.anonymous.get(`/models${query}`)).body.models.map(({ id }: { id: string }) => id);

    it('lists an upload for anyone, and serves its picture as the Storage SDK asks for it', async () => {
      const { status, body: model } = await add();
      expect(status).toBe(201);
      expect((await api.anonymous.get('/models')).body).toEqual({
        models: [{ id: model.id, imageKey: `models/${model.id}.jpg`, ...TAGS }],
      });

      const described = await api.anonymous.get(`/v0/b/any/o/${encodeURIComponent(model.imageKey)}`);
      expect(described.body).toMatchObject({ bucket: 'any', name: model.imageKey, downloadTokens: 'demo' });
      const { bytes } = await api.anonymous.get(model.imageUrl);
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 80 });
    });

    it('serves no file from outside the picture folder', async () => {
      writeFileSync(join(folder, 'beside.jpg'), 'private');
      expect((await api.anonymous.get('/v0/b/any/o/..%2Fbeside.jpg?alt=media')).status).toBe(404);
      expect((await api.anonymous.get('/v0/b/any/o/models%2Fmissing.jpg')).status).toBe(404);
    });

    it('filters by gender and length, newest first', async () => {
      const first = (await add()).body.id;
      const second = (await add({ gender: 'male', length: 'short' })).body.id;

      expect(await listed('?gender=&length=short')).toEqual([second, first]);
      expect(await listed('?gender=male')).toEqual([second]);
      expect(await listed('?gender=male&length=long')).toEqual([]);
    });

    it('retags and deactivates, and records who did', async () => {
      const { id } = (await add()).body;
      await api.admin.patch(`/operator/models/${id}`, { length: 'long' });
      expect(await listed('?length=long')).toEqual([id]);

      await api.admin.patch(`/operator/models/${id}`, { active: false });
      expect(await listed()).toEqual([]);
      expect((await api.admin.get('/operator/models')).body.models).toMatchObject([{ id, active: false }]);
      expect(await api.db.select().from(auditLog)).toContainEqual(
        expect.objectContaining({ by: 'admin@example.com', summary: 'Deactivated a cut model (female, long)' }),
      );
      expect((await api.admin.patch(`/operator/models/${crypto.randomUUID()}`, {})).status).toBe(404);
    });

    it('adds one model for an upload that is sent again, and records a repeated change once', async () => {
      const send = async (colour: string) =>
        api.admin.post('/operator/models', upload(await picture(60, 80, colour).png().toBuffer(), TAGS), {
          'idempotency-key': 'upload',
        });
      const [first, again] = [await send('teal'), await send('teal')];
      expect([again.status, again.body]).toEqual([201, first.body]);
      expect((await send('red')).body.error.code).toBe('idempotency_key_reused');
      expect(await listed()).toEqual([first.body.id]);

      const deactivate = () => api.admin.patch(`/operator/models/${first.body.id}`, { active: false });
      for (const { body } of await Promise.all([deactivate(), deactivate()])) expect(body.active).toBe(false);
      expect((await api.admin.get('/operator/audit')).body.entries).toMatchObject([
        { event: { code: 'model_deactivated', values: TAGS } },
        { event: { code: 'model_added', values: TAGS } },
      ]);
    });

    it('refuses an upload that lacks a tag, a file or a picture, or is too large', async () => {
      const refusal = async (body: unknown, headers = {}) => {
        const reply = await api.admin.post('/operator/models', body, headers);
        return `${reply.status} ${reply.body.error.message}`;
      };
      const pathAsText = upload('', TAGS);
      pathAsText.set('file', join(folder, 'beside.jpg'));

      expect(await refusal(upload('x', { gender: 'female' }))).toMatch(/^422 length/);
      expect(await refusal(upload('x', TAGS))).toMatch(/^422 The file is not a JPEG/);
      expect(await refusal(pathAsText)).toBe('422 file: Attach a file');
      expect(await refusal({ ...TAGS, file: 'a.jpg' })).toMatch(/^422 file: Send the file as multipart/);
      expect(await refusal('--x\r\nbroken', { 'content-type': 'multipart/form-data; boundary=x' })).toMatch(/^422/);
      expect(await refusal(upload(Buffer.alloc(MODEL_PICTURE_LIMITS.fileBytes + 1), TAGS))).toMatch(/^413 .* 20 MB/);
      expect(await listed()).toEqual([]);
    });

    it('lists nothing when the picture could not be stored', async () => {
      const broken = { ...images, put: () => Promise.reject(new Error('Bucket is gone')) };
      const other = await api.secondProcess({ dependencies: () => ({ images: broken }) });
      const reply = await other.admin.post('/operator/models', upload(await picture().png().toBuffer(), TAGS));

      expect(reply.status).toBe(503);
      expect(await listed()).toEqual([]);
    });
  },
  { dependencies: () => ({ images }), modules: [storageRoutes(images)] },
);
