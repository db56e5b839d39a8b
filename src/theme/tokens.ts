export const spacing = {xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 40};

export const radius = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999};

/** The widths at which a window becomes a tablet, and a large one. */
export const breakpoints = {medium: 600, expanded: 960};

/** The least size of anything that can be tapped, each way. */
export const TOUCH = 44;

/** How far the system's text size may enlarge a label whose box can't grow. */
export const TIGHT_TEXT_SCALE = 1.1;

/** Each name is both the file's and the PostScript name, as the two platforms need. */
export const fonts = {
  medium: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  black: 'Nunito-Black',
};

export const typography = {
  caption: {fontFamily: fonts.medium, fontSize: 13},
  label: {fontFamily: fonts.bold, fontSize: 14},
  body: {fontFamily: fonts.medium, fontSize: 16},
  strong: {fontFamily: fonts.bold, fontSize: 16},
  heading: {fontFamily: fonts.black, fontSize: 18},
  title: {fontFamily: fonts.black, fontSize: 22},
};
