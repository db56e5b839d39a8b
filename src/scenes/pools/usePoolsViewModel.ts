import {useDispatch} from 'react-redux';

import {useTranslator} from 'context/translator';
import {useAppSelector, useToast} from 'data/redux/hooks';
import {editedOrNew} from 'data/redux/records';
import {
  selectHasUnsavedTimes,
  selectPool,
  selectPools,
} from 'data/redux/selectors';
import {FIRST_POOL, poolsActions} from 'data/redux/slices/pools';
import {MAX_POOLS, poolInput, type Pool} from 'domain/pool';
import type {MessageKey} from 'i18n';
import {useEditor} from 'scenes/shared/records-screen/useEditor';

export function usePoolsViewModel() {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const toast = useToast();
  const pools = useAppSelector(selectPools);
  const currentId = useAppSelector(selectPool).id;
  const hasUnsavedTimes = useAppSelector(selectHasUnsavedTimes);
  const editor = useEditor<Pool>();
  const {name, lengthM, laneCount} = editor.record ?? FIRST_POOL;

  function whyUndeletable(): MessageKey | null {
    if (pools.length === 1) {
      return 'pools.lastPool';
    }
    return hasUnsavedTimes ? 'pools.timingInProgress' : null;
  }

  return {
    pools,
    currentId,
    editor,
    open: (pool: Pool) =>
      pool.id === currentId && hasUnsavedTimes
        ? toast('timer.unsavedTimes')
        : editor.edit(pool),
    form: {
      schema: poolInput,
      initialValues: {
        name,
        lengthM: String(lengthM),
        laneCount: String(laneCount),
      },
      onSubmit(values: Omit<Pool, 'id' | 'createdAt'>) {
        if (!editor.record && pools.length >= MAX_POOLS) {
          return t('pools.full', {limit: MAX_POOLS});
        }
        dispatch(poolsActions.save(editedOrNew(editor.record, values)));
      },
    },
    undeletableBecause: whyUndeletable(),
    remove: ({id}: Pool) => dispatch(poolsActions.remove(id)),
  };
}
