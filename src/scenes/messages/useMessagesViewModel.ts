import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';

import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {statusActions} from 'data/redux/slices/status';
import {useStorageWarnings} from 'scenes/shared/useStorageWarnings';

const TOAST_MS = 4000;

export function useMessagesViewModel() {
  const dispatch = useDispatch();
  const {t} = useTranslator();
  const toast = useAppSelector(state => state.status.toast);
  const text = toast && t(toast.key, toast.values);
  const [dismissed, setDismissed] = useState<unknown[]>([]);
  const warning = useStorageWarnings().find(
    ({problem}) => !dismissed.includes(problem),
  );

  useEffect(() => {
    if (text === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => dispatch(statusActions.setToast(null)),
      TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast, text]);

  return {
    toast: text,
    warning: warning?.message,
    dismissWarning: () => setDismissed([...dismissed, warning?.problem]),
  };
}
