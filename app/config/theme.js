import { StyleSheet, useColorScheme } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, xl: 24 };
export const radius = { control: 12, tile: 14, card: 18, sheet: 28, pill: 999 };
export const size = { target: 44, column: 720, tabBar: 65, tabBarInset: 20 };

export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  bold: 'IBMPlexSansArabic-Bold',
};

// Arabic glyphs clip without generous line heights.
export const typeScale = {
  caption: { fontSize: 12, lineHeight: 19, fontFamily: fonts.regular },
  body: { fontSize: 14, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 22, fontFamily: fonts.medium },
  heading: { fontSize: 16, lineHeight: 25, fontFamily: fonts.bold },
  title: { fontSize: 18, lineHeight: 28, fontFamily: fonts.bold },
  figure: { fontSize: 22, lineHeight: 32, fontFamily: fonts.bold },
  display: { fontSize: 32, lineHeight: 48, fontFamily: fonts.bold },
};

const fixedColors = {
  header: '#1A2540',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C9D3E6',
  headerTile: 'rgba(255, 255, 255, 0.14)',
  capsule: '#FFFFFF',
  onCapsule: '#1F3D72',
  logo: '#0169B2',
  badge: '#DC2626',
  onFill: '#FFFFFF',
  scrim: 'rgba(8, 12, 24, 0.5)',
};

const tone = (text, tint, fill) => ({ text, tint, fill });

const light = {
  dark: false,
  colors: {
    ...fixedColors,
    tabBar: '#1F3D72',
    page: '#F4F6FA',
    card: '#FFFFFF',
    border: '#E5E7EB',
    outline: '#C3CAD5',
    text: '#111827',
    muted: '#5B6472',
    brand: '#0169B2',
    onBrand: '#FFFFFF',
    success: '#047857',
    warning: '#A14A08',
    danger: '#B91C1C',
    accent: '#6D28D9',
  },
  tones: {
    neutral: tone('#4B5563', '#ECEFF4', '#8A93A2'),
    brand: tone('#0169B2', '#E6F1FA', '#2A8FD6'),
    success: tone('#047857', '#E3F7EF', '#10B981'),
    warning: tone('#A14A08', '#FEF3DC', '#F59E0B'),
    danger: tone('#B91C1C', '#FDEAEA', '#EF4444'),
    accent: tone('#6D28D9', '#F0EAFD', '#8B5CF6'),
  },
  shadow: '0 6px 16px rgba(17, 24, 39, 0.2)',
};

const dark = {
  dark: true,
  colors: {
    ...fixedColors,
    tabBar: '#26324F',
    page: '#121212',
    card: '#1E1E1E',
    border: '#33363D',
    outline: '#50555F',
    text: '#F3F4F6',
    muted: '#A8B0BD',
    brand: '#6DB9F2',
    onBrand: '#0B1626',
    success: '#4ADE9F',
    warning: '#FBBF4D',
    danger: '#FB8B8B',
    accent: '#C4B0FB',
  },
  tones: {
    neutral: tone('#C2C8D2', '#2B2E34', '#8A93A2'),
    brand: tone('#6DB9F2', '#16304A', '#2A8FD6'),
    success: tone('#4ADE9F', '#12352A', '#10B981'),
    warning: tone('#FBBF4D', '#3B2D10', '#F59E0B'),
    danger: tone('#FB8B8B', '#421D1D', '#EF4444'),
    accent: tone('#C4B0FB', '#2E2450', '#8B5CF6'),
  },
  shadow: '0 6px 16px rgba(0, 0, 0, 0.5)',
};

export const themes = { light, dark };

export const useTheme = () => (useColorScheme() === 'dark' ? dark : light);

/** Turns `theme => styles` into a hook that gives the present theme's sheet. */
export const themedStyles = build => {
  // Built on first use, so that a start pays only for what it shows.
  const sheets = new Map();
  const useStyles = () => {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return useStyles;
};
