import {memo} from 'react';

import Choice from 'components/Choice';
import {useTranslator} from 'context/translator';
import {STROKES, type Stroke} from 'domain/session';

function StrokePicker(props: {value: Stroke; onChange(style: Stroke): void}) {
  const {t} = useTranslator();
  return (
    <Choice
      {...props}
      columns={3}
      label={t('swim.style')}
      options={STROKES.map(value => ({value, label: t(`swim.${value}`)}))}
    />
  );
}

export default memo(StrokePicker);
