// The Latin subset is 21 KB, against 330 KB for the file that phones install.
export const headingFontFamily = 'SourceSerif, Georgia, serif';
export const fontFiles = {
  SourceSerif: require('@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2'),
};
