import {memo, useMemo, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';

import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {podiumOf, rankSwims, unranked, type RankedSwim} from 'domain/ranking';
import type {Session, Swim} from 'domain/session';
import {isSet, setRowsOf, type SetRow} from 'domain/sets';
import {layout} from 'theme/layout';

import Podium from './Podium';
import SetSummary from './SetSummary';
import SwimCard from './SwimCard';

type Results = Pick<Session, 'swims' | 'event' | 'pool'>;

type Item = SetRow | RankedSwim;

interface Props {
  results: Results;
  header: ReactNode;
  /** The controls on each swim's card. */
  renderAction(swim: Swim): ReactNode;
}

/** About a screenful of splits, so that a long race opens as quickly as a short one. */
const SPLITS_PER_BATCH = 30;

function arrange(swims: Swim[], isCompetition: boolean) {
  if (isCompetition) {
    const ranked = rankSwims(swims);
    return {kind: 'race', items: ranked, podium: podiumOf(ranked)} as const;
  }
  return isSet({swims})
    ? ({
        kind: 'set',
        items: setRowsOf(swims).flatMap(row => [
          row,
          ...row.swims.map(unranked),
        ]),
        podium: [],
      } as const)
    : ({kind: 'heat', items: swims.map(unranked), podium: []} as const);
}

function ResultList({
  results: {swims, event, pool},
  header,
  renderAction,
}: Props) {
  const {t} = useTranslator();
  const {kind, items, podium} = useMemo(
    () => arrange(swims, event !== null),
    [swims, event],
  );
  const batchSize = Math.ceil(
    SPLITS_PER_BATCH / Math.max(5, swims[0]?.cumulativeMs.length ?? 0),
  );
  return (
    <FlatList<Item>
      data={items}
      keyExtractor={item =>
        'swim' in item ? item.swim.id : `set ${item.swims[0].id}`
      }
      initialNumToRender={batchSize}
      maxToRenderPerBatch={batchSize}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <View style={layout.sections}>
          {header}
          {podium.length > 0 && <Podium steps={podium} />}
          {swims.some(swim => swim.approximate) && (
            <Text variant="caption" tone="muted">
              {t('swim.approximateNote')}
            </Text>
          )}
        </View>
      }
      renderItem={({item}) =>
        'swim' in item ? (
          <SwimCard
            {...item}
            kind={kind}
            poolLengthM={pool.lengthM}
            isRelay={event?.isRelay}
            action={renderAction(item.swim)}
          />
        ) : (
          <SetSummary {...item} />
        )
      }
    />
  );
}

export default memo(ResultList);
