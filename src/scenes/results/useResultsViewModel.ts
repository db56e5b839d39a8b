import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {selectBoard, selectPendingSwims} from 'data/redux/selectors';
import {canSave} from 'domain/board/lanes';
import {includedSwims} from 'domain/board/results';

export function useResultsViewModel() {
  const board = useAppSelector(selectBoard);
  const pending = useAppSelector(selectPendingSwims);
  const swims = useMemo(() => includedSwims(pending), [pending]);
  const [saving, setSaving] = useState(false);
  return {
    results: {swims, event: board.event, pool: board.pool},
    anyStoppedTogether: pending.some(({run}) => run.stoppedTogether),
    saveable: canSave(board),
    saving,
    setSaving,
  };
}
