import type { Zone } from '@smart-trainer/core/workout/zones';
import type { TextStyle } from 'react-native';

export const PALETTE = {
  screen: '#0F172A',
  card: '#1E293B',
  /** A control or a chip that sits on a card. */
  raised: '#334155',
  hairline: 'rgba(255,255,255,0.05)',
  outline: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(2,6,23,0.8)',
  text: '#F8FAFC',
  muted: '#94A3B8',
  /** Text on sky, gold and red, where white fails contrast. */
  ink: '#0F172A',
  sky: '#38BDF8',
  emerald: '#10B981',
  /** For Pro only. */
  gold: '#D4AF37',
  red: '#EF4444',
  /** Red as text: the plain one is too dark on a card. */
  softRed: '#FCA5A5',
  amber: '#FB923C',
} as const;

/** What a colour means. Each is readable as text on the screen, on a card and on its own tint. */
export const TONES = {
  plain: PALETTE.text,
  muted: PALETTE.muted,
  accent: PALETTE.sky,
  success: '#34D399',
  warning: PALETTE.amber,
  danger: PALETTE.softRed,
  pro: PALETTE.gold,
  ink: PALETTE.ink,
} as const;
export type Tone = keyof typeof TONES;

/** A faint wash of a six-digit colour, to go behind an icon or a label of that colour. */
export const tint = (colour: string) => `${colour}1A`;

export const ZONE_COLORS: Record<Zone, string> = {
  1: '#94A3B8',
  2: '#38BDF8',
  3: '#10B981',
  4: '#FACC15',
  5: '#FB923C',
  6: '#EF4444',
  7: '#C084FC',
};

export const GRADIENTS = {
  header: [PALETTE.card, PALETTE.screen],
  share: ['#0C4A6E', PALETTE.screen, PALETTE.screen],
  entry: [PALETTE.screen, PALETTE.card],
} as const;

export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const CORNER = { tile: 12, input: 16, card: 24, header: 32, round: 999 } as const;

export const CARD_SURFACE = {
  backgroundColor: PALETTE.card,
  borderRadius: CORNER.card,
  borderWidth: 1,
  borderColor: PALETTE.hairline,
} as const;

export const SIZE = {
  control: 56,
  /** The least that a thumb can hit. */
  touch: 44,
  column: 1000,
  form: 450,
  /** From this window width on, cards may stand side by side. */
  wide: 760,
  /** Under this window height, headers shrink and ornaments go. */
  short: 500,
} as const;

export const TYPE = {
  hero: { fontSize: 32, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: 24, fontWeight: '900', letterSpacing: -0.5 },
  heading: { fontSize: 18, fontWeight: '800', letterSpacing: -0.3 },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '500', lineHeight: 22 },
  field: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
  label: { fontSize: 12, fontWeight: '800', letterSpacing: 0.8, textTransform: 'uppercase' },
  figure: { fontSize: 24, fontWeight: '900', letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
