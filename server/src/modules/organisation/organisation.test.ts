import { organisationSettingsSchema } from '@throughline/domain/entities';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test('an admin changes the settings, and never the plan', async ({ org }) => {
  const settings = { name: 'Meridian', time_zone: 'Asia/Kolkata', currency: 'INR' };
  expect((await org.leader.patch('/organisation', settings)).status).toBe(403);
  for (const changes of [{ plan: 'limited' }, { time_zone: 'Mars/Olympus' }, { currency: 'Euro' }])
    expect((await org.admin.patch('/organisation', changes)).status).toBe(400);
  await org.admin.patch('/organisation', settings);
  expect((await org.viewer.get('/me')).body.organisation).toMatchObject({ ...settings, plan: 'full' });
});

test('a plan change is emitted to open sockets', async ({ org }) => {
  const { socket, listPayloads } = await org.member.connectSocket();
  await org.setPlan('limited');
  await expect.poll(() => listPayloads('organisation.changed')).toMatchObject([{ plan: 'limited' }]);
  socket.close();
});

test('every listed time zone and currency is a valid setting', async ({ org }) => {
  const { time_zones: timeZones, currencies } = (await org.admin.get('/organisation/options')).body;
  const { shape } = organisationSettingsSchema;
  expect(timeZones.map(({ code }) => shape.time_zone.parse(code))).toEqual(
    expect.arrayContaining(['UTC', 'Europe/Berlin', 'Europe/Kyiv']),
  );
  expect(currencies.map(({ code, name }) => `${shape.currency.parse(code)} ${name}`)).toContain('EUR Euro');
});
