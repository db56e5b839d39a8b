import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import {timerActions} from 'data/redux/slices/timer';
import type {Swim} from 'domain/session';
import {layout, painted} from 'theme/layout';

import useStyles from './styles';

/** DNF and DQ for a swim that is still on the board. With neither, it finished. */
function StatusToggles({swim}: {swim: Swim}) {
  const styles = useStyles();
  const {solids} = usePalette();
  const {t} = useTranslator();
  const dispatch = useDispatch();
  return (
    <View style={layout.row}>
      {(['dnf', 'dq'] as const).map(status => {
        const on = swim.status === status;
        const solid = on ? solids.stop : solids.plain;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={on}
            aria-label={t('timer.inLane', {
              action: `${t(`swim.${status}`)}: ${t(`swim.${status}InFull`)}`,
              lane: swim.laneNumber,
            })}
            onPress={() =>
              dispatch(
                timerActions.judgeSwim({
                  swimId: swim.id,
                  status: on ? 'finished' : status,
                }),
              )
            }
            style={[styles.toggle, painted(solid)]}>
            <Text variant="label" style={{color: solid.ink}}>
              {t(`swim.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export default memo(StatusToggles);
