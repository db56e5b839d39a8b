import Eye from 'lucide-react-native/icons/eye';
import {memo, useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {shallowEqual, useDispatch} from 'react-redux';

import BoardButton from 'components/BoardButton';
import {useClock} from 'context/services';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectPool, selectVisibleLaneNumbers} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {MAX_LANES} from 'domain/pool';
import {useMeasuredSize} from 'scenes/shared/useMeasuredSize';
import {densityFor} from 'scenes/timer/density';
import LaneRow, {type LaneOpeners} from 'scenes/timer/lane-row';
import {createTicker, TickerProvider} from 'scenes/timer/ticker';
import {layout} from 'theme/layout';

import {useLaneDrag} from './useLaneDrag';

// With the place in the key, a moved row is measured afresh and loses its drag offset.
const keyOf = (laneNumber: number, index: number) => `${laneNumber}@${index}`;

function Board(openers: LaneOpeners) {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const clock = useClock();
  const ticker = useMemo(() => createTicker(clock), [clock]);
  const laneNumbers = useAppSelector(selectVisibleLaneNumbers, shallowEqual);
  const hiddenCount = useAppSelector(selectPool).laneCount - laneNumbers.length;
  const {fontScale} = useWindowDimensions();
  const [size, measure] = useMeasuredSize();
  const density = useMemo(
    () => size && densityFor(size, laneNumbers.length, fontScale),
    [size, laneNumbers.length, fontScale],
  );
  const drag = useLaneDrag(laneNumbers);

  return (
    <TickerProvider value={ticker}>
      <View style={layout.fill} onLayout={measure} testID="board">
        {density && (
          <ReorderableList
            {...drag}
            data={laneNumbers}
            extraData={density}
            keyExtractor={keyOf}
            initialNumToRender={MAX_LANES}
            scrollEnabled={density.scrolls}
            // A gliding list takes the next tap as its brake.
            decelerationRate={0}
            bounces={false}
            renderItem={({item}) => (
              <LaneRow {...openers} laneNumber={item} density={density} />
            )}
          />
        )}
      </View>
      {hiddenCount > 0 && (
        <BoardButton
          testID="hidden-lanes"
          trigger="press"
          tone="plain"
          icon={Eye}
          fontSize={14}
          label={t('timer.hiddenLanes', {hidden: hiddenCount})}
          onTap={() => dispatch(timerActions.showAllLanes())}
        />
      )}
    </TickerProvider>
  );
}

export default memo(Board);
