import {useMemo} from 'react';

import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectStudentsById} from 'data/redux/selectors';
import {createSwimLabels} from 'i18n/swimLabels';

export function useSwimLabels() {
  const {t} = useTranslator();
  const students = useAppSelector(selectStudentsById);
  return useMemo(() => createSwimLabels(t, students), [t, students]);
}
