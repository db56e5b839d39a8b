import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {memo} from 'react';

import {usePalette} from 'context/palette';

/** The mark on a row that can be chosen. */
function Tick({on}: {on: boolean}) {
  const colours = usePalette();
  return on ? (
    <CircleCheck size={24} color={colours.accent} />
  ) : (
    <Circle size={24} color={colours.outline} />
  );
}

export default memo(Tick);
