import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';

export function useStorageWarnings() {
  const {t} = useTranslator();
  return useAppSelector(state => state.status.storageProblems).map(problem => {
    const {area, fault} = problem;
    const isLocked =
      area !== 'history' && (fault === 'unreadable' || fault === 'newer');
    const cause = t(`storage.${fault}`, {what: t(`storage.${area}`)});
    return {
      problem,
      message: isLocked ? `${cause} ${t('storage.locked')}` : cause,
    };
  });
}
