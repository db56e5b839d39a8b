import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useToast} from 'data/redux/hooks';
import {MAX_LINK_STUDENTS} from 'features/sharing';

/** The students ticked for sharing. `ids` is null outside multi-select. */
export function useSelection() {
  const toast = useToast();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (selecting && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setIds(null);
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [selecting]),
  );

  function add(more: string[]) {
    const next = new Set([...(ids ?? []), ...more]);
    if (next.size > MAX_LINK_STUDENTS) {
      toast('sharing.tooMany', {limit: MAX_LINK_STUDENTS});
    } else {
      setIds(next);
    }
  }

  return {
    ids,
    add,
    toggle: (id: string) =>
      ids?.has(id)
        ? setIds(new Set([...ids].filter(other => other !== id)))
        : add([id]),
    leave: () => setIds(null),
  };
}
