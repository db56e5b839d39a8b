import {memo} from 'react';
import {useField} from 'react-final-form';

import Labelled from 'components/Labelled';
import {useTranslator} from 'context/translator';
import type {Stroke} from 'domain/session';

import DistancePicker from './DistancePicker';
import StrokePicker from './StrokePicker';

/** Edits the surrounding form's `style` and `distanceM`. */
function DisciplineFields(props: {poolLengthM: number; isRelay?: boolean}) {
  const {t} = useTranslator();
  const style = useField<Stroke>('style').input;
  const distance = useField<number>('distanceM').input;
  return (
    <>
      <Labelled label={t('swim.style')}>
        <StrokePicker value={style.value} onChange={style.onChange} />
      </Labelled>
      <Labelled label={t('swim.distance')}>
        <DistancePicker
          {...props}
          value={distance.value}
          onChange={distance.onChange}
        />
      </Labelled>
    </>
  );
}

export default memo(DisciplineFields);
