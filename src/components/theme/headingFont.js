import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';

export const headingFontFamily = 'SourceSerif';
export const fontFiles = { SourceSerif: SourceSerif4_600SemiBold };
