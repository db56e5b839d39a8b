import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import Text from 'components/Text';
import Tick from 'components/Tick';
import Touchable from 'components/Touchable';
import {useTranslator} from 'context/translator';
import {timerActions} from 'data/redux/slices/timer';
import {isIncluded, type PendingSwim} from 'domain/board/results';
import {dotted} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import StatusToggles from './StatusToggles';
import useStyles from './styles';

function PendingRow({
  pending,
  showsRepeat,
}: {
  pending: PendingSwim;
  showsRepeat: boolean;
}) {
  const styles = useStyles();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const dispatch = useDispatch();
  const {swim, run} = pending;
  const included = isIncluded(pending);
  return (
    <View
      style={styles.row}
      testID={`pending-${swim.laneNumber}-${swim.repeat}`}>
      <Touchable
        role="checkbox"
        aria-checked={included}
        onPress={() =>
          dispatch(timerActions.judgeSwim({swimId: swim.id, leftOut: included}))
        }
        style={styles.include}>
        <Tick on={included} />
        <View style={layout.fill}>
          <Text variant="caption" tone="muted">
            {dotted(
              t('swim.lane', {lane: swim.laneNumber}),
              showsRepeat && t('swim.repeat', {repeat: swim.repeat}),
              labels.entrant(swim),
            )}
          </Text>
          <Text
            variant="heading"
            tone={included ? 'text' : 'muted'}
            style={!included && styles.leftOut}>
            {labels.finalTime(swim)}
          </Text>
          {run.stoppedTogether && (
            <Text variant="caption" tone="warning">
              {t('session.stoppedTogether')}
            </Text>
          )}
        </View>
      </Touchable>
      {included && <StatusToggles swim={swim} />}
    </View>
  );
}

export default memo(PendingRow);
