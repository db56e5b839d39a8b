import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Badge from 'components/Badge';
import Text from 'components/Text';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import type {RankedSwim} from 'domain/ranking';
import {hasSplits, isFinished, splitsOf} from 'domain/splits';
import {formatShortTime} from 'domain/time';
import {dotted} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import RelayLegs from './RelayLegs';
import SplitGrid from './SplitGrid';
import useStyles from './styles';

interface Props extends RankedSwim {
  /** What the card is listed in, which decides what it need not repeat. */
  kind: 'heat' | 'set' | 'race';
  poolLengthM: number;
  isRelay?: boolean;
  action: ReactNode;
}

function SwimCard({
  swim,
  place,
  gapMs,
  kind,
  poolLengthM,
  isRelay,
  action,
}: Props) {
  const styles = useStyles();
  const {solids} = usePalette();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const splits = splitsOf(swim, poolLengthM);
  const detail = dotted(
    swim.team.length === 0 && t('swim.lane', {lane: swim.laneNumber}),
    kind === 'heat' && labels.discipline(swim),
    gapMs ? `+${formatShortTime(gapMs)}` : null,
  );
  return (
    <View style={styles.card} testID={`swim-${swim.laneNumber}-${swim.repeat}`}>
      <View style={layout.row}>
        {place !== null && (
          <Badge testID="place" label={String(place)} solid={solids.primary} />
        )}
        {!isFinished(swim) && (
          <Badge label={t(`swim.${swim.status}`)} solid={solids.stop} />
        )}
        <View style={styles.summary}>
          <View style={styles.entrant}>
            <Text variant="strong">
              {kind === 'set'
                ? t('swim.repeat', {repeat: swim.repeat})
                : labels.entrant(swim)}
            </Text>
            {detail !== '' && (
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            )}
          </View>
          <Text variant="title" testID="final-time">
            {labels.finalTime(swim)}
          </Text>
        </View>
        {action}
      </View>
      {isRelay ? (
        <RelayLegs splits={splits} style={swim.style} />
      ) : (
        hasSplits(swim) && <SplitGrid splits={splits} />
      )}
    </View>
  );
}

export default memo(SwimCard);
