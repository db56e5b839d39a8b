import {memo} from 'react';
import {useField} from 'react-final-form';

import Labelled from 'components/Labelled';
import {useTranslator} from 'context/translator';
import {RELAY_LEGS} from 'domain/relay';
import type {Stroke} from 'domain/session';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import StudentSlot from './StudentSlot';

interface Props {
  name: string;
  laneNumber: number;
  /** The swimmers of the other lanes. */
  takenIds: readonly (string | null)[];
}

/** One lane's four swimmers, in a form that also has a `style`. */
function TeamField({name, laneNumber, takenIds}: Props) {
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const style: Stroke = useField<Stroke>('style').input.value;
  const {input, meta} = useField<(string | null)[]>(name);
  const legs = Array.from(
    {length: RELAY_LEGS},
    (_, index): string | null => input.value[index] ?? null,
  );
  return (
    <Labelled
      label={t('swim.team', {lane: laneNumber})}
      error={meta.submitFailed ? meta.error : undefined}>
      {legs.map((studentId, index) => (
        <StudentSlot
          key={index}
          label={labels.leg(style, index)}
          chosenId={studentId}
          takenIds={[...takenIds, ...legs]}
          onChoose={chosen =>
            input.onChange(legs.map((id, leg) => (leg === index ? chosen : id)))
          }
        />
      ))}
    </Labelled>
  );
}

export default memo(TeamField);
