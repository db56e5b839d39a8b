import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {Swim} from 'domain/session';
import type {SetRow} from 'domain/sets';
import {dotted, timeFrom} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import useStyles from './styles';

function SetSummary({swims, finished, fastest, bestMs, averageMs}: SetRow) {
  const styles = useStyles();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const [first] = swims;

  const figure = (name: 'best' | 'average', ms: number | null, over: Swim[]) =>
    ms !== null && (
      <View style={styles.figures}>
        <Text variant="caption" tone="muted">
          {t(`swim.${name}`)}
        </Text>
        <Text variant="strong" tone="accent" testID={name}>
          {timeFrom(over, ms)}
        </Text>
      </View>
    );

  return (
    <View style={styles.set} testID={`set-${first.laneNumber}`}>
      <View style={layout.fill}>
        <Text role="heading" variant="heading">
          {labels.entrant(first)}
        </Text>
        <Text variant="caption" tone="muted">
          {dotted(
            `${swims.length} × ${labels.discipline(first)}`,
            !first.studentId && t('swim.lane', {lane: first.laneNumber}),
          )}
        </Text>
      </View>
      {figure('best', bestMs, fastest)}
      {figure('average', averageMs, finished)}
    </View>
  );
}

export default memo(SetSummary);
