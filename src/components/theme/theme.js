/** @import { MD3Theme } from 'react-native-paper' */
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { headingFontFamily } from './headingFont';

/** @typedef {keyof typeof light.tones} Tone */
/** @typedef {ReturnType<typeof buildTheme>} AppTheme */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { chip: 4, control: 8, dialog: 12 };
export const widths = { dialog: 480, readable: 720, columnsFrom: 840, wide: 1080, table: 1840 };
export const touchTarget = 48;

/** Headings start large, and what never scrolls away must leave room for the page. */
export const limitedGrowth = { maxFontSizeMultiplier: 1.5 };

const light = {
  masthead: '#12264A',
  page: '#F2F4F8',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#141C2B',
  mutedText: '#4F5B70',
  primary: '#1B3A6F',
  onPrimary: '#FFFFFF',
  chosen: '#DDE6F6',
  brassText: '#7A5B14',
  brassGround: '#F1E4C3',
  border: '#76829A',
  rule: '#D9DFE9',
  tones: {
    neutral: { text: '#434F63', ground: '#E7EBF1' },
    info: { text: '#17468F', ground: '#DFEAFC' },
    success: { text: '#17603A', ground: '#DCF1E4' },
    warning: { text: '#7A4A00', ground: '#FBEBCB' },
    danger: { text: '#A3231B', ground: '#FCE4E1' },
  },
};

/** @type {typeof light} */
const dark = {
  masthead: '#111E38',
  page: '#0A111F',
  surface: '#131D30',
  raised: '#1B2840',
  text: '#E7ECF5',
  mutedText: '#A7B3C8',
  primary: '#A9C4F5',
  onPrimary: '#0C1F42',
  chosen: '#263A5E',
  brassText: '#E0C283',
  brassGround: '#4A3C18',
  border: '#74829C',
  rule: '#273349',
  tones: {
    neutral: { text: '#C3CCDC', ground: '#273349' },
    info: { text: '#B4CEFB', ground: '#1A3360' },
    success: { text: '#98DDB4', ground: '#143A28' },
    warning: { text: '#F2CB85', ground: '#43300D' },
    danger: { text: '#FFB4AB', ground: '#521C19' },
  },
};

// The serif's file is already semibold: asking for the weight again would thicken or replace it.
const serif = /** @type {const} */ ({ fontFamily: headingFontFamily, fontWeight: '400' });
const fonts = configureFonts({
  config: {
    displayLarge: serif,
    displayMedium: serif,
    displaySmall: { ...serif, fontSize: 34, lineHeight: 40 },
    headlineLarge: serif,
    headlineMedium: serif,
    headlineSmall: serif,
    titleLarge: { ...serif, fontSize: 21 },
    titleMedium: { fontWeight: '600', letterSpacing: 0 },
    titleSmall: { fontWeight: '600', letterSpacing: 0 },
    labelLarge: { fontWeight: '600' },
    labelMedium: { fontWeight: '600', letterSpacing: 0.2 },
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0 },
  },
});

/**
 * @param {MD3Theme} base
 * @param {typeof light} palette
 * @param {typeof light} opposite
 */
function buildTheme(base, palette, opposite) {
  const { raised, tones } = palette;
  return {
    ...base,
    fonts,
    // Paper multiplies this by five for a button's corners.
    roundness: radius.control / 5,
    tones,
    colors: {
      ...base.colors,
      masthead: palette.masthead,
      brass: '#C9A45A',
      // Logos are drawn for paper, so they keep a white ground in the dark too.
      logoGround: light.surface,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: tones.neutral.ground,
      onSurfaceVariant: palette.mutedText,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.chosen,
      onPrimaryContainer: palette.text,
      secondary: palette.mutedText,
      onSecondary: palette.surface,
      secondaryContainer: palette.chosen,
      onSecondaryContainer: palette.text,
      tertiary: palette.brassText,
      onTertiary: palette.surface,
      tertiaryContainer: palette.brassGround,
      onTertiaryContainer: palette.text,
      error: tones.danger.text,
      onError: palette.surface,
      errorContainer: tones.danger.ground,
      onErrorContainer: tones.danger.text,
      outline: palette.border,
      outlineVariant: palette.rule,
      inverseSurface: opposite.raised,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
      backdrop: 'rgba(5, 10, 20, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, light, dark);
export const darkTheme = buildTheme(MD3DarkTheme, dark, light);

/** Whatever stands on the navy masthead is drawn as in the dark, in both colour schemes. */
export const mastheadTheme = buildTheme(
  MD3DarkTheme,
  { ...dark, text: '#FFFFFF', mutedText: '#C9D4E8' },
  light,
);

/** @returns {AppTheme} */
export const useAppTheme = () => useTheme();
