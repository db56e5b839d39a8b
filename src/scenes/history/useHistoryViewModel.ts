import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {
  selectHistoryLoaded,
  selectPools,
  selectSessions,
} from 'data/redux/selectors';
import {sessionType, type SessionType} from 'domain/session';
import {openTab} from 'scenes/navigation/routes';

export function useHistoryViewModel() {
  const navigation = useNavigation();
  const all = useAppSelector(selectSessions);
  const pools = useAppSelector(selectPools);
  const [type, setType] = useState<SessionType | null>(null);
  const [chosenPoolId, setPoolId] = useState<string | null>(null);

  // Today's name where the pool still exists, and its last known one where not.
  const poolNames = useMemo(() => {
    const names = new Map(pools.map(({id, name}) => [id, name]));
    all.forEach(({pool}) =>
      names.set(pool.id, names.get(pool.id) ?? pool.name),
    );
    return names;
  }, [all, pools]);
  const poolId =
    poolNames.size > 1 && poolNames.has(chosenPoolId ?? '')
      ? chosenPoolId
      : null;

  const sessions = useMemo(
    () =>
      all.filter(
        session =>
          (!type || sessionType(session) === type) &&
          (!poolId || session.pool.id === poolId),
      ),
    [all, type, poolId],
  );

  return {
    loaded: useAppSelector(selectHistoryLoaded),
    hasSessions: all.length > 0,
    sessions,
    type,
    setType,
    poolId,
    setPoolId,
    poolOptions: [...poolNames].map(([value, label]) => ({value, label})),
    openTimer: () => navigation.dispatch(openTab('Timer')),
  };
}
