import {memo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {PaletteProvider} from 'context/palette';
import {useServices} from 'context/services';
import {TranslatorProvider} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectTranslator} from 'data/redux/selectors';
import {ProGateProvider} from 'features/subscription';
import {PALETTES} from 'theme/palettes';

import Messages from './messages';
import Navigation from './navigation';

function Scenes() {
  const {locale} = useServices();
  const ready = useAppSelector(state => state.status.ready);
  const theme = useAppSelector(state => state.settings.theme);
  const translator = useAppSelector(state => selectTranslator(state, locale));
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  if (!ready) {
    return null;
  }
  return (
    <PaletteProvider value={isDark ? PALETTES.dark : PALETTES.light}>
      <TranslatorProvider value={translator}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ProGateProvider>
          <Navigation />
        </ProGateProvider>
        <Messages />
      </TranslatorProvider>
    </PaletteProvider>
  );
}

export default memo(Scenes);
