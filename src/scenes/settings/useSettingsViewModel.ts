import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {shallowEqual, useDispatch} from 'react-redux';

import {useTranslator} from 'context/translator';
import {useAppSelector, useRequest, useToast} from 'data/redux/hooks';
import {settingsActions} from 'data/redux/slices/settings';
import type {Settings} from 'domain/settings';
import {restore, useProGate} from 'features/subscription';
import {useStorageWarnings} from 'scenes/shared/useStorageWarnings';

export function useSettingsViewModel() {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const {isPro, withPro} = useProGate();
  const requestRestore = useRequest(restore);
  const notificationsDenied = useAppSelector(
    state => state.status.notificationsDenied,
  );
  const [restoring, setRestoring] = useState(false);

  return {
    settings: useAppSelector(state => state.settings, shallowEqual),
    change: (change: Partial<Settings>) =>
      dispatch(settingsActions.change(change)),
    warnings: [
      ...useStorageWarnings().map(({message}) => message),
      ...(notificationsDenied ? [t('settings.notificationsDenied')] : []),
    ],
    open: (screen: 'Pools' | 'Groups') => navigation.navigate(screen),
    isPro,
    seePlans: () => withPro(null),
    restoring,
    async restorePurchases() {
      setRestoring(true);
      toast(`paywall.${await requestRestore()}`);
      setRestoring(false);
    },
  };
}
