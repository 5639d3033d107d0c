import { LIGHT_COLORS } from './theme';

const { accent, textOnAccent, textOnHeader } = LIGHT_COLORS;

/** The Tuckbox mark, for a black background. It is markup, because a widget accepts only that. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke-width="4.5">
  <path d="M15 18v-5a7 7 0 0 1 7-7h4a7 7 0 0 1 7 7v5" stroke="${textOnHeader}"/>
  <rect x="3" y="16" width="42" height="29" rx="9" fill="${accent}"/>
  <path d="m16.5 30.5 5.5 5.5 10-11" stroke="${textOnAccent}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
