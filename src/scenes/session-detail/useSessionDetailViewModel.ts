import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useTranslator} from 'context/translator';
import {useRequest, useToast} from 'data/redux/hooks';
import {deleteSession, updateSession} from 'data/redux/sagas/history';
import {
  correctSwim,
  type Session,
  type SessionText,
  type Swim,
  type SwimCorrection,
} from 'domain/session';

export function useSessionDetailViewModel(session: Session) {
  const {t, formatLongDate} = useTranslator();
  const navigation = useNavigation();
  const toast = useToast();
  const requestUpdate = useRequest(updateSession);
  const requestDelete = useRequest(deleteSession);
  const [editing, edit] = useState<'text' | Swim | null>(null);
  const defaultTitle = formatLongDate(session.startedAt);

  const store = async (changed: Session) =>
    (await requestUpdate(changed)) ? undefined : t('session.changeFailed');

  async function remove() {
    const removed = await requestDelete(session);
    toast(removed ? 'session.deleted' : 'session.changeFailed');
    if (removed && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    editing,
    edit,
    stopEditing: () => edit(null),
    defaultTitle,
    saveText: ({title, notes}: SessionText) =>
      store({...session, title: title || defaultTitle, notes}),
    correct: (swim: Swim, correction: SwimCorrection) =>
      store(correctSwim(session, swim.id, correction)),
    remove,
  };
}
