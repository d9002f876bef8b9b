import { colors } from '@throughline/mobile/src/theme';
import { LOGO_SVG } from '@throughline/mobile/src/theme/logo';
import sharp from 'sharp';

const TRANSPARENT = '#00000000';

/** Android masks the adaptive and splash icons to a circle, so their logo is smaller. */
const IMAGES = [
  { name: 'icon', size: 1024, logoSize: 620, background: colors.surface },
  { name: 'adaptive-icon', size: 1024, logoSize: 460, background: TRANSPARENT },
  { name: 'splash-icon', size: 1024, logoSize: 560, background: TRANSPARENT },
  { name: 'notification-icon', size: 96, logoSize: 80, background: TRANSPARENT },
];

for (const { name, size, logoSize, background } of IMAGES) {
  const logo = await sharp(Buffer.from(LOGO_SVG)).resize(logoSize).png().toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: logo }])
    .toFile(`mobile/src/assets/${name}.png`);
}
