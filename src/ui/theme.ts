import { Platform } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import type { EditorColors } from '../editor/protocol';

/** The smallest size of anything that can be tapped, in dp. */
export const TOUCH_TARGET = 48;
export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const SHEET_RADIUS = 28;
/** The widest that a column of cards or a sheet becomes. */
export const MAX_CONTENT_WIDTH = 640;
/** Text in a bar grows less than content does, as in the system's own bars. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

interface StatusColors {
  readonly success: string;
  readonly successContainer: string;
  readonly warning: string;
  readonly warningContainer: string;
  readonly surfaceContainer: string;
}

export interface AppTheme extends MD3Theme {
  readonly colors: MD3Theme['colors'] & StatusColors;
  readonly editor: EditorColors;
}

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#1F4FD1',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCE1FF',
    onPrimaryContainer: '#00164E',
    secondary: '#595D72',
    secondaryContainer: '#DDE1F9',
    onSecondaryContainer: '#161B2C',
    background: '#FAF8FF',
    onBackground: '#1A1B23',
    surface: '#FAF8FF',
    onSurface: '#1A1B23',
    surfaceContainer: '#EEEDF8',
    surfaceVariant: '#E2E1EF',
    onSurfaceVariant: '#444654',
    outline: '#757686',
    outlineVariant: '#C5C5D6',
    inverseSurface: '#2F3038',
    inverseOnSurface: '#F1F0FA',
    inversePrimary: '#B5C4FF',
    backdrop: 'rgba(18, 19, 26, 0.4)',
    error: '#BA1A1A',
    errorContainer: '#FFE4E1',
    success: '#146C2E',
    successContainer: '#D9F4DC',
    warning: '#7A5200',
    warningContainer: '#FFEBC8',
    elevation: {
      level0: 'transparent',
      level1: '#F4F2FD',
      level2: '#EEEDF8',
      level3: '#EEEDF8',
      level4: '#E8E7F2',
      level5: '#E3E1EC',
    },
  },
  editor: {
    background: '#FFFFFF',
    text: '#1A1B23',
    gutterBackground: '#F4F2FD',
    gutterText: '#5D5F6E',
    cursor: '#1F4FD1',
    selection: '#D5DDFF',
    activeLine: '#1F4FD10D',
    matchingTag: '#1F4FD11F',
    error: '#BA1A1A',
    warning: '#7A5200',
    insertedBackground: '#DFF6E2',
    deletedBackground: '#FFE9E6',
    tag: '#1A46BD',
    attributeName: '#8F4200',
    attributeValue: '#11632A',
    comment: '#595B6A',
    cdata: '#00626E',
    declaration: '#85329B',
  },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#B5C4FF',
    onPrimary: '#00287D',
    primaryContainer: '#003AB2',
    onPrimaryContainer: '#DCE1FF',
    secondary: '#C1C5DD',
    secondaryContainer: '#3A4058',
    onSecondaryContainer: '#DDE1F9',
    background: '#12131A',
    onBackground: '#E3E1EC',
    surface: '#12131A',
    onSurface: '#E3E1EC',
    surfaceContainer: '#1E1F28',
    surfaceVariant: '#33343F',
    onSurfaceVariant: '#C5C5D6',
    outline: '#8F909F',
    outlineVariant: '#444654',
    inverseSurface: '#E3E1EC',
    inverseOnSurface: '#2F3038',
    inversePrimary: '#1F4FD1',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    error: '#FFB4AB',
    errorContainer: '#4A1512',
    success: '#86D992',
    successContainer: '#10351A',
    warning: '#F5BD58',
    warningContainer: '#3C2B05',
    elevation: {
      level0: 'transparent',
      level1: '#1A1B23',
      level2: '#292A33',
      level3: '#292A33',
      level4: '#2E2F38',
      level5: '#33343F',
    },
  },
  editor: {
    background: '#0D0E14',
    text: '#E3E1EC',
    gutterBackground: '#16171F',
    gutterText: '#A0A1B1',
    cursor: '#B5C4FF',
    selection: '#26346B',
    activeLine: '#B5C4FF12',
    matchingTag: '#B5C4FF2E',
    error: '#FFB4AB',
    warning: '#F5BD58',
    insertedBackground: '#10301A',
    deletedBackground: '#3F1613',
    tag: '#9DB3FF',
    attributeName: '#FFB783',
    attributeValue: '#86D992',
    comment: '#A6A7B7',
    cdata: '#6FD6E6',
    declaration: '#E9ADF7',
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
