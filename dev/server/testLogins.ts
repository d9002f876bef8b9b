export const TEST_LOGIN_PASSWORD = 'throughline-dev';

export const TEST_LOGINS = {
  admin: 'hannah.lind@meridian.example',
  leader: 'priya.nair@meridian.example',
  member: 'alex.morgan@meridian.example',
  viewer: 'maria.costa@meridian.example',
  'admin of an empty organisation': 'robin.ash@empty.example',
  'admin on the limited plan': 'dana.reed@limited.example',
} as const;
