import { MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import sharp from 'sharp';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  selectMenuAction,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function choosePhoto(page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

function getPhotoSize(parent) {
  return parent.locator('img').evaluate((image) => [image.naturalWidth, image.naturalHeight]);
}

test('acceptance check 9: a typed mention notifies, and the notification opens the post', async ({
  openApp,
  org,
}) => {
  const alex = await org.addMember('member', 'Alex Morgan');
  const page = await openApp(org.leader, { path: '/feed' });
  await getButton(page, 'Share an update').click();
  await page.getByLabel('Your post').fill('@Alex see this');
  await getButton(page, 'Post').click();
  await expect(page.getByTestId('mention')).toHaveText('@Alex');
  await expectAccessible(page);

  const alexPage = await openApp(alex, { path: '/notifications' });
  await getButton(alexPage, /mentioned you/).click();
  await expect(alexPage).toHaveURL(/\/posts\//);
  await expect(alexPage.getByTestId('post')).toContainText('@Alex see this');
  await expect
    .poll(() => alex.listRecords('notification'))
    .toMatchObject([{ kind: 'mentioned', read: true }]);
});

test('acceptance check 10: a viewer sees no edit controls, and can comment and like', async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  const post = await org.leader.createRecord('post', { initiative_id: initiative.id });
  const page = await openApp(org.viewer, { path: `/initiatives/${initiative.id}` });
  for (const segment of [/Overview/, /Issues/, /Feed/]) {
    await page.getByRole('tab', { name: segment }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(getButton(page, /^(Edit|Add|New|Raise|Delete|Import|Post actions|Post status)/)).toHaveCount(
      0,
    );
  }

  await getButton(page, '0 comments').click();
  await page.getByLabel('Add a comment').fill('Good progress');
  await getButton(page, 'Send').click();
  await getButton(page, 'Like, 0 likes').click();
  await expect(page.getByTestId('comment')).toContainText('Good progress');
  await expect
    .poll(() => org.leader.getRecord('post', post.id))
    .toMatchObject({ comment_count: 1, like_count: 1 });
  await expectAccessible(page);
});

test('acceptance check 12: an offline comment is pending until the app reconnects', async ({
  openApp,
  org,
}) => {
  const post = await org.leader.createRecord('post');
  const page = await openApp(org.member, { path: `/posts/${post.id}` });
  await page.getByLabel('Add a comment').fill('Written offline');
  page.network.setOnline(false);
  await getButton(page, 'Send').click();
  const comment = page.getByTestId('comment');
  await expect(getVisibleText(comment, 'pending')).toBeVisible();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');

  page.network.setOnline(true);
  await expect(getVisibleText(comment, 'pending')).toBeHidden();
  expect(await org.leader.listRecords('comment')).toMatchObject([{ body: 'Written offline' }]);

  await getButton(comment, 'Comment actions').click();
  await getButton(page, 'Edit comment').click();
  await page.getByLabel('Comment', { exact: true }).fill('Edited online');
  await getButton(page, 'Save').click();
  await expect(comment).toContainText(/· edited.*Edited online/);
  await getButton(comment, 'Comment actions').click();
  await getButton(page, 'Delete comment').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect.poll(() => org.leader.listRecords('comment')).toEqual([]);
});

test('the composer suggests names, asks about an ambiguous one and keeps its draft', async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  await org.addMember('member', 'Sam Lee');
  const members = [await org.addMember('member', 'Sam Park'), await org.addMember('member', 'Chloé Martin')];
  const page = await openApp(org.member, { path: '/feed' });
  const input = page.getByLabel('Your post');
  await getButton(page, 'Share an update').click();
  await selectOption(page, 'Post to', initiative.name);
  await input.pressSequentially('@Sam and @chloe');
  await getButton(page, /^Mention Chloé Martin/).click();
  await page.keyboard.type('hi');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Continue your draft').click();
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'Choose which Sam you mean')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Mention Sam Park/).click();
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Share an update')).toBeVisible();
  await expect
    .poll(() => org.member.listRecords('post'))
    .toMatchObject([
      {
        body: '@Sam Park and @Chloé Martin hi',
        initiative_id: initiative.id,
        mentioned_member_ids: members.map(({ id }) => id).sort(),
      },
    ]);
});

test('a large photo is shrunk upright, survives an offline restart, and is removed by an edit', async ({
  openApp,
  org,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const photo = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'black', noise },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(MAX_UPLOAD_BYTES);
  const page = await openApp(org.member, { path: '/feed' });
  await waitUntilCached(page, org.admin.email);
  page.network.setOnline(false);
  await getButton(page, 'Share a photo').click();
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, /^That photo could not be added/)).toBeVisible();
  await getButton(page, 'Add a photo').click();
  await choosePhoto(page, photo);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Your post').fill('Site visit');
  await getButton(page, 'Post').click();
  const card = page.getByTestId('post');
  await expect(card).toContainText('pending');

  await page.goto('/feed');
  await expect(card).toContainText('pending');
  await expect.poll(() => getPhotoSize(card)).toEqual([960, 1920]);
  page.network.setOnline(true);
  await expect(card).not.toContainText('pending');
  await expect.poll(() => getPhotoSize(card)).toEqual([960, 1920]);
  const [{ image_path: imagePath }] = await org.viewer.listRecords('post');
  expect((await org.viewer.get(imagePath)).status).toBe(200);

  await getButton(card, 'Post actions').click();
  await getButton(page, 'Edit post').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await org.viewer.get(imagePath)).status).toBe(404);
});

test('a post written offline can be liked and commented on, and deleting it returns to the feed', async ({
  openApp,
  org,
}) => {
  const page = await openApp(org.member, { path: '/feed' });
  await getButton(page, 'Share an update').click();
  page.network.setOnline(false);
  await page.getByLabel('Your post').fill('Written offline');
  await getButton(page, 'Post').click();
  await getButton(page, 'Like, 0 likes').click();
  await getButton(page, '0 comments').click();
  await page.getByLabel('Add a comment').fill('First comment');
  await getButton(page, 'Send').click();
  page.network.setOnline(true);
  await expect
    .poll(() => org.viewer.listRecords('post'))
    .toMatchObject([{ like_count: 1, comment_count: 1 }]);
  await expect(page.getByTestId('comment')).toHaveCount(1);

  await selectMenuAction(page, 'Delete post', 'Post actions');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(getVisibleText(page, 'No posts yet')).toBeVisible();
});

test('new posts arrive without moving a scrolled feed, and older pages load on scroll', async ({
  openApp,
  org,
}) => {
  for (let index = 0; index < 25; index++) await org.leader.createRecord('post', { body: `Post ${index}` });
  const page = await openApp(org.member, { path: '/feed' });
  await expect(getButton(page, 'Post 24')).toBeVisible();
  await org.leader.createRecord('post', { body: 'Arrived at the top' });
  await getButton(page, 'Arrived at the top').hover();
  await page.mouse.wheel(0, 800);
  const visiblePost = getButton(page, 'Post 18');
  await expect(visiblePost).toBeInViewport();
  await visiblePost.hover();
  const expectedBox = await visiblePost.boundingBox();

  await org.leader.createRecord('post', { body: 'Arrived while scrolled' });
  await expect(getButton(page, '1 new post')).toBeVisible();
  expect(await visiblePost.boundingBox()).toEqual(expectedBox);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, 'Post 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getButton(page, '1 new post').click();
  await expect(getButton(page, 'Arrived while scrolled')).toBeInViewport();
});
