import { colors } from '.';

/** A line from a white dot to a teal dot. `npm run generate:icons` derives the app icon and splash from it. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <path d="M14 18h41a15 15 0 0 1 0 30H41a15 15 0 0 0 0 30h41" fill="none" stroke="${colors.text}" stroke-width="9" />
  <circle cx="14" cy="18" r="13" fill="${colors.text}" />
  <circle cx="82" cy="78" r="13" fill="${colors.primary}" />
</svg>`;
