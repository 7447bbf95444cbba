export interface Palette {
  background: string;
  surface: string;
  /** Fields, tracks and icon wells. */
  well: string;
  border: string;
  /** The edge of a control. */
  outline: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  primarySoft: string;
  /** XP, levels and best tempos. */
  brass: string;
  brassText: string;
  brassSoft: string;
  /** The greeting header, from its top left to its bottom right. */
  banner: readonly [string, string];
  onBanner: string;
  onBannerMuted: string;
  good: string;
  goodSoft: string;
  caution: string;
  cautionSoft: string;
  bad: string;
  badSoft: string;
  early: string;
  late: string;
  /** Notation. */
  paper: string;
  ink: string;
  inkFaint: string;
  scrim: string;
}

export const LIGHT: Palette = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  well: '#E9EDF4',
  border: '#DCE1EA',
  outline: '#7C879B',
  text: '#131A29',
  textMuted: '#525D72',
  primary: '#1D3F8F',
  onPrimary: '#FFFFFF',
  primarySoft: '#E1E9FA',
  brass: '#E0AC3C',
  brassText: '#785608',
  brassSoft: '#FAF0D7',
  banner: ['#10224F', '#244BA3'],
  onBanner: '#FFFFFF',
  onBannerMuted: '#CFDAF3',
  good: '#14713D',
  goodSoft: '#DFF3E6',
  caution: '#8A5200',
  cautionSoft: '#FDEFD2',
  bad: '#B3261E',
  badSoft: '#FBE4E2',
  early: '#6B3FC4',
  late: '#A34E00',
  paper: '#FFFFFF',
  ink: '#0E121B',
  inkFaint: '#8B94A7',
  scrim: 'rgba(10, 16, 30, 0.5)',
};

export const DARK: Palette = {
  background: '#0B101C',
  surface: '#161D2E',
  well: '#222B41',
  border: '#2B354D',
  outline: '#75819B',
  text: '#EEF1F8',
  textMuted: '#A8B2C7',
  primary: '#9DB9FF',
  onPrimary: '#0B1B45',
  primarySoft: '#1F2F58',
  brass: '#E0AC3C',
  brassText: '#EFC868',
  brassSoft: '#382D12',
  banner: ['#0F1C40', '#1C397E'],
  onBanner: '#FFFFFF',
  onBannerMuted: '#CFDAF3',
  good: '#63D391',
  goodSoft: '#133323',
  caution: '#F5BC57',
  cautionSoft: '#3A2B0E',
  bad: '#FF968D',
  badSoft: '#441B19',
  early: '#C3A6FF',
  late: '#FFAE62',
  paper: '#121827',
  ink: '#F3F5FA',
  inkFaint: '#5C6781',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
