import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {SetRow} from 'domain/sets';
import {isFinished, totalMs} from 'domain/splits';
import {formatTime} from 'domain/time';
import {APPROXIMATE_MARK, dotted} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import useStyles from './styles';

function SetSummary({swims, bestMs, averageMs}: SetRow) {
  const styles = useStyles();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const [first] = swims;
  const estimated = swims.filter(swim => swim.approximate && isFinished(swim));

  const figure = (
    name: 'best' | 'average',
    ms: number | null,
    approximate: boolean,
  ) =>
    ms !== null && (
      <View style={styles.figures}>
        <Text variant="caption" tone="muted">
          {t(`swim.${name}`)}
        </Text>
        <Text variant="strong" tone="accent" testID={name}>
          {(approximate ? APPROXIMATE_MARK : '') + formatTime(ms)}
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
      {figure(
        'best',
        bestMs,
        estimated.some(swim => totalMs(swim) === bestMs),
      )}
      {figure('average', averageMs, estimated.length > 0)}
    </View>
  );
}

export default memo(SetSummary);
