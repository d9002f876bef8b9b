import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import { MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { deleteUnattachedImagesJob } from './service';

const createImage = (width = 400, height = 200) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function uploadFile(member, content: Buffer | string) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return member.post('/images', form);
}

async function uploadImage(member): Promise<string> {
  return (await uploadFile(member, await createImage().png().toBuffer())).body.image_path;
}

function fetchStatuses(member, paths: string[]) {
  return Promise.all(paths.map(async (path) => (await member.get(path)).status));
}

describe('uploads', () => {
  test('are stored upright, shrunk and without metadata', async ({ org }) => {
    for (const format of ['jpeg', 'png', 'webp'] as const) {
      const content = await createImage(4096, 1024)
        .withMetadata({ orientation: 6 })
        .toFormat(format)
        .toBuffer();
      const upload = await uploadFile(org.viewer, content);
      const download = await org.member.get(upload.body.image_path);
      const { width, height, exif } = await sharp(download.body).metadata();
      expect([upload.status, download.headers.get('content-type')]).toEqual([201, 'image/jpeg']);
      expect({ width, height, exif }).toEqual({ width: 512, height: 2048, exif: undefined });
    }
  });

  test('over 5 MB or 50 megapixels are refused with the limit', async ({ org }) => {
    for (const [content, limit] of [
      [Buffer.alloc(MAX_UPLOAD_BYTES + 1), '5 MB'],
      [await createImage(8000, 6300).jpeg().toBuffer(), '50 megapixels'],
    ] as const) {
      expect(await uploadFile(org.member, content)).toMatchObject({
        status: 413,
        body: { code: 'payload_too_large', message: expect.stringContaining(limit) },
      });
    }
  });

  test('that are truncated are refused', async ({ org }) => {
    for (const format of ['jpeg', 'png', 'webp'] as const) {
      const content = await createImage(1600, 1200).toFormat(format).toBuffer();
      for (const byteCount of [20, content.length / 2]) {
        expect(await uploadFile(org.member, content.subarray(0, byteCount))).toMatchObject({
          status: 400,
          body: { field_errors: { file: 'This image is damaged or incomplete' } },
        });
      }
    }
  });

  test('are judged by their content, not their name or type', async ({ org }) => {
    for (const content of [
      '',
      'plain text',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ]) {
      expect(await uploadFile(org.member, content)).toMatchObject({
        status: 400,
        body: { field_errors: { file: 'Choose a JPEG, PNG or WebP image' } },
      });
    }
    expect((await org.member.post('/images', { file: 'text' })).status).toBe(400);
  });
});

test('an image needs a token of its organisation', async ({ org, server }) => {
  const imagePath = await uploadImage(org.member);
  const otherOrg = await server.createOrganisation();
  expect((await server.anonymous.get(imagePath)).status).toBe(401);
  expect((await otherOrg.admin.get(imagePath)).status).toBe(404);
  expect((await otherOrg.admin.post('/posts', { body: 'Post', image_path: imagePath })).status).toBe(404);
});

test('a post takes only an existing, unused upload of its writer', async ({ org }) => {
  const input = { body: 'Post', image_path: await uploadImage(org.member) };
  expect((await org.member.post('/posts', { ...input, image_path: `/images/${randomUUID()}` })).status).toBe(
    404,
  );
  expect((await org.admin.post('/posts', input)).body.code).toBe('invalid_reference');
  const responses = await Promise.all([org.member.post('/posts', input), org.member.post('/posts', input)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect(await org.member.listRecords('post')).toHaveLength(1);
});

test('an image is deleted when it is replaced or removed, and with its post or initiative', async ({
  org,
}) => {
  const { leader } = org;
  const initiative = await leader.createRecord('initiative');
  const paths = await Promise.all(Array.from({ length: 5 }, () => uploadImage(leader)));
  const createPost = (imagePath: string) =>
    leader.createRecord('post', { initiative_id: initiative.id, image_path: imagePath });

  await leader.updateRecord('post', (await createPost(paths[0])).id, { image_path: paths[1] });
  await leader.updateRecord('post', (await createPost(paths[2])).id, { image_path: null });
  await leader.deleteRecord('post', (await createPost(paths[3])).id);
  await leader.updateRecord('post', (await createPost(paths[4])).id, { body: 'Edited' });
  expect(await fetchStatuses(leader, paths)).toEqual([404, 200, 404, 404, 200]);

  await leader.deleteRecord('initiative', initiative.id);
  expect(await fetchStatuses(leader, paths)).toEqual([404, 404, 404, 404, 404]);
});

test('the job deletes unattached uploads after 30 days', async ({ org, server }) => {
  const paths = [await uploadImage(org.member), await uploadImage(org.member)];
  await org.member.createRecord('post', { image_path: paths[0] });
  for (const [dayCount, expectedStatuses] of [
    [29, [200, 200]],
    [31, [200, 404]],
  ] as const) {
    const clock = { now: () => new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY) };
    await deleteUnattachedImagesJob.run({ ...server.services, clock }, {});
    expect(await fetchStatuses(org.member, paths)).toEqual(expectedStatuses);
  }
});
