import {memo} from 'react';
import {useForm, useFormState} from 'react-final-form';
import type {z} from 'zod';

import Choice from 'components/Choice';
import Labelled from 'components/Labelled';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {nearestDistance} from 'domain/distance';
import {RELAY_LEGS} from 'domain/relay';
import type {eventInput} from 'domain/session';
import DisciplineFields from 'scenes/shared/discipline/DisciplineFields';
import TeamField from 'scenes/shared/student-picker/TeamField';

type Values = z.input<typeof eventInput>;

interface Props {
  poolLengthM: number;
  laneNumbers: number[];
  /** A race that has begun stays individual, or stays a relay. */
  raceBegun: boolean;
}

function EventFields({poolLengthM, laneNumbers, raceBegun}: Props) {
  const {t} = useTranslator();
  const form = useForm<Values>();
  const {isRelay, distanceM, teams} = useFormState<Values>({
    subscription: {values: true},
  }).values;

  // What each swimmer swims stays the same: 50 m becomes 4 × 50 m.
  function setRelay(relay: boolean) {
    const eachM = isRelay ? distanceM / RELAY_LEGS : distanceM;
    form.change('isRelay', relay);
    form.change(
      'distanceM',
      nearestDistance(relay ? eachM * RELAY_LEGS : eachM, poolLengthM, relay),
    );
  }

  return (
    <>
      {!raceBegun && (
        <Labelled label={t('competition.kind')}>
          <Choice
            label={t('competition.kind')}
            options={[
              {value: false, label: t('competition.individual')},
              {value: true, label: t('competition.relay')},
            ]}
            value={isRelay}
            onChange={setRelay}
          />
        </Labelled>
      )}
      <DisciplineFields poolLengthM={poolLengthM} isRelay={isRelay} />
      <Text variant="caption" tone="muted">
        {t(isRelay ? 'competition.relayHint' : 'competition.individualHint')}
      </Text>
      {isRelay &&
        laneNumbers.map(laneNumber => (
          <TeamField
            key={laneNumber}
            name={`teams[${laneNumber - 1}]`}
            laneNumber={laneNumber}
            takenIds={teams.flat()}
          />
        ))}
    </>
  );
}

export default memo(EventFields);
