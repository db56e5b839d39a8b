import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';

import DiscardSheet from 'components/DiscardSheet';

/** Leaves the screen once its form is saved, and asks before leaving it unsaved. */
function LeaveGuard({dirty, saved}: {dirty: boolean; saved: boolean}) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(dirty && !saved, ({data}) => setHeld(data.action));

  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  return held ? (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(held)}
      onCancel={() => setHeld(undefined)}
    />
  ) : null;
}

export default memo(LeaveGuard);
