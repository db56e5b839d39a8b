import {StyleSheet} from 'react-native';

import type {Palette} from 'theme/palettes';

import {requiredContext} from './required';

export const [PaletteProvider, usePalette] =
  requiredContext<Palette>('Palette');

/** Makes the hook for a style sheet that is built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const colours = usePalette();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
