import {memo, useMemo, useState} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {useTranslator} from 'context/translator';
import {
  disciplineKey,
  personalBests,
  progressionOf,
  type PastSwim,
} from 'domain/bests';
import {dotted} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import ProgressionChart from './progression-chart';
import useStyles from './styles';

/** The table of personal bests. The chosen one opens to show its progression. */
function Bests({swims}: {swims: PastSwim[]}) {
  const styles = useStyles();
  const {t, formatDate} = useTranslator();
  const labels = useSwimLabels();
  const bests = useMemo(() => personalBests(swims), [swims]);
  const [chosenKey, choose] = useState<string>();
  const chosen =
    bests.find(best => disciplineKey(best) === chosenKey) ?? bests[0];
  if (!chosen) {
    return null;
  }
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('profile.bests')}
        </Text>
        {bests.length > 1 && (
          <Text variant="caption" tone="muted">
            {t('profile.bestsHint')}
          </Text>
        )}
      </View>
      <View style={styles.table}>
        {bests.map((best, index) => (
          <View key={disciplineKey(best)} style={index > 0 && styles.ruled}>
            <Touchable
              testID="personal-best"
              aria-expanded={best === chosen}
              onPress={() => choose(disciplineKey(best))}
              style={[styles.best, best === chosen && styles.chosen]}>
              <View style={layout.fill}>
                <Text variant="strong">{labels.discipline(best.swim)}</Text>
                <Text variant="caption" tone="muted">
                  {dotted(
                    formatDate(best.session.startedAt),
                    t('profile.poolOfLength', {
                      lengthM: best.session.pool.lengthM,
                    }),
                  )}
                </Text>
              </View>
              <Text variant="heading" tone="accent">
                {labels.finalTime(best.swim)}
              </Text>
            </Touchable>
            {best === chosen && (
              <ProgressionChart swims={progressionOf(swims, best)} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

export default memo(Bests);
