import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import Choice from 'components/Choice';
import Labelled from 'components/Labelled';
import ListRow from 'components/ListRow';
import Notice from 'components/Notice';
import ScrollBody from 'components/ScrollBody';
import SwitchRow from 'components/SwitchRow';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {LANGUAGES, THEME_CHOICES} from 'domain/settings';
import Screen from 'scenes/shared/screen';
import {layout} from 'theme/layout';

import {useSettingsViewModel} from './useSettingsViewModel';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES = {en: 'English', es: 'Español'};

function Settings() {
  const {t, locale} = useTranslator();
  const model = useSettingsViewModel();
  const {settings, change} = model;
  return (
    <Screen title={t('common.settings')}>
      <ScrollBody>
        {model.warnings.map(message => (
          <Notice key={message} message={message} />
        ))}
        <View style={layout.stack}>
          <ListRow
            title={t('pools.title')}
            onPress={() => model.open('Pools')}
          />
          <ListRow
            title={t('groups.title')}
            onPress={() => model.open('Groups')}
          />
        </View>
        <Labelled label={t('settings.theme')}>
          <Choice
            label={t('settings.theme')}
            options={THEME_CHOICES.map(value => ({
              value,
              label: t(`settings.${value}`),
            }))}
            value={settings.theme}
            onChange={theme => change({theme})}
          />
        </Labelled>
        <Labelled label={t('settings.language')}>
          <Choice
            label={t('settings.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={locale.language}
            onChange={language => change({language})}
          />
        </Labelled>
        <Labelled label={t('settings.buttons')}>
          <SwitchRow
            label={t('settings.vibration')}
            value={settings.vibration}
            onChange={vibration => change({vibration})}
          />
          <SwitchRow
            label={t('settings.sound')}
            value={settings.sound}
            onChange={sound => change({sound})}
          />
        </Labelled>
        <Labelled label={t('paywall.title')}>
          {model.isPro ? (
            <Text variant="strong" tone="good">
              {t('paywall.purchased')}
            </Text>
          ) : (
            <ListRow
              title={t('settings.seePlans')}
              detail={t('paywall.pitch')}
              onPress={model.seePlans}
            />
          )}
          <Button
            label={t('settings.restore')}
            busy={model.restoring}
            onPress={model.restorePurchases}
          />
        </Labelled>
        <Text variant="caption" tone="muted" centred>
          {t('settings.privacy')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

export default memo(Settings);
