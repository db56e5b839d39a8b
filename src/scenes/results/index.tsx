import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import Notice from 'components/Notice';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {Swim} from 'domain/session';
import ResultList from 'scenes/shared/result-list';
import SaveSheet from 'scenes/shared/save-sheet';
import StatusToggles from 'scenes/shared/save-sheet/StatusToggles';
import Screen from 'scenes/shared/screen';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import {useResultsViewModel} from './useResultsViewModel';

const statusToggles = (swim: Swim) => <StatusToggles swim={swim} />;

function Results() {
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const {results, anyStoppedTogether, saveable, saving, setSaving} =
    useResultsViewModel();
  return (
    <Screen
      title={t('competition.results')}
      footer={
        <Button
          testID="results-save"
          tone="primary"
          label={t('timer.saveSession')}
          disabled={!saveable}
          onPress={() => setSaving(true)}
        />
      }>
      <ResultList
        results={results}
        renderAction={statusToggles}
        header={
          results.event && (
            <>
              <View>
                <Text variant="title" centred>
                  {results.event.name}
                </Text>
                <Text tone="muted" centred>
                  {labels.discipline(results.event)}
                </Text>
              </View>
              {anyStoppedTogether && (
                <Notice message={t('session.stoppedTogetherNote')} />
              )}
            </>
          )
        }
      />
      {saving && <SaveSheet onClose={() => setSaving(false)} />}
    </Screen>
  );
}

export default memo(Results);
