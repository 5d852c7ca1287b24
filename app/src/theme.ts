import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  primary: '#0077B6',
  deep: '#023E8A',
  bright: '#00B4D8',
  pale: '#CAF0F8',
  page: '#F8FAFC',
  card: '#FFFFFF',
  input: '#F9FAFB',
  border: '#E5E7EB',
  divider: '#F1F5F9',
  text: '#1F2937',
  label: '#374151',
  secondary: '#6B7280',
  onPrimary: '#FFFFFF',
  /** Figures and soft circles on the gradient. */
  glass: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export const gradients = {
  /** No text may sit on the first of these, which is too light. */
  ocean: [colors.bright, colors.primary, colors.deep],
  header: [colors.primary, colors.deep],
  detail: ['#F3F4F6', '#E5E7EB', '#D1D5DB'],
} as const;

/** Text on a tint. Every pair passes WCAG AA. */
export const tones = {
  good: { text: '#047857', tint: '#ECFDF5' },
  warning: { text: '#B45309', tint: '#FFF3E0' },
  bad: { text: '#B91C1C', tint: '#FEF2F2' },
  info: { text: '#023E8A', tint: '#E6F3FF' },
  neutral: { text: '#4B5563', tint: '#F3F4F6' },
};
export type Tone = keyof typeof tones;

export const typography = {
  title: { fontSize: 32, fontWeight: '800', letterSpacing: -0.5 },
  figure: { fontSize: 28, fontWeight: '800' },
  heading: { fontSize: 20, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  link: { fontSize: 14, fontWeight: '600', color: colors.primary },
  detail: { fontSize: 14, color: colors.secondary },
  chip: { fontSize: 12, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const space = { gutter: 20, card: 16, gap: 12, tight: 8 };
export const radius = { sheet: 30, card: 16, tile: 12 };
/** The least that a thumb can hit, in points. */
export const MIN_TARGET = 44;

export const raised = { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.08)' } satisfies ViewStyle;
export const floating = { boxShadow: '0 4px 12px rgba(2, 62, 138, 0.3)' } satisfies ViewStyle;

/** The looks and arrangements that many components share. */
export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  /** A row whose ends are pushed apart, and that wraps when they don't fit. */
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.gap,
    rowGap: 4,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  stack: { gap: space.gap },
  /** A strip that scrolls sideways runs under the gutters, and its content starts inside them. */
  edgeToEdge: { marginHorizontal: -space.gutter },
  strip: { gap: space.tight, paddingHorizontal: space.gutter },
  card: {
    ...raised,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.card,
    gap: space.gap,
  },
  input: {
    minHeight: 52,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
} satisfies Record<string, ViewStyle>;
