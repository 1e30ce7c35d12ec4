export const COLORS = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  ink: '#1A1A1A',
  muted: '#66666D',
  hairline: '#E2E2E6',
  track: '#E9E9EC',
  switchTrack: '#8E8E96',
  accent: '#274DD3',
  accentTint: '#E9EDFB',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FDECEC',
  caution: '#8A4B00',
  cautionTint: '#FFF3DC',
  success: '#047857',
  scrim: '#000000',
  tabBar: '#171717',
  tabInactive: '#9A9A9A',
};

export const RIDE_COLORS = {
  page: '#111216',
  tile: '#1C1E24',
  control: '#2A2D36',
  figure: '#FFFFFF',
  label: '#B4B7C0',
  accent: '#7EAAFF',
  onStatus: '#0B0C0F',
  warning: '#FFF200',
};

export const STATUS_COLORS = {
  early: '#F59E0B',
  onTime: '#10B981',
  late: '#EF4444',
};

export const LINE_TYPE_COLORS = {
  speed: COLORS.accent,
  reset: '#8B5CF6',
  free: '#0E9BB5',
  newLoop: COLORS.ink,
};

// PostScript names, which are also the file names that Android looks up.
export const FONTS = {
  medium: 'Barlow-Medium',
  bold: 'Barlow-Bold',
  extraBold: 'Barlow-ExtraBold',
  figure: 'BarlowCondensed-ExtraBold',
};

export const TEXT_STYLES = {
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 32,
    letterSpacing: -0.6,
    color: COLORS.ink,
  },
  section: {fontFamily: FONTS.extraBold, fontSize: 20, color: COLORS.ink},
  strong: {fontFamily: FONTS.bold, fontSize: 16, color: COLORS.ink},
  compact: {fontFamily: FONTS.bold, fontSize: 14, color: COLORS.ink},
  body: {
    fontFamily: FONTS.medium,
    fontSize: 16,
    lineHeight: 22,
    color: COLORS.muted,
  },
  hint: {
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: 18,
    color: COLORS.muted,
  },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: COLORS.muted,
  },
  figure: {
    fontFamily: FONTS.figure,
    fontSize: 56,
    fontVariant: ['tabular-nums'],
    color: COLORS.ink,
  },
};

export const RADII = {card: 16, sheet: 20, pill: 999};

export const SIZES = {gutter: 16, tileGap: 8, touchTarget: 44, gloveTarget: 64};

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  accent: '0 4px 12px rgba(39, 77, 211, 0.28)',
};
