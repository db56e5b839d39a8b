import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import type {MessageKey, MessageValues} from 'i18n';

import type {RootState} from './reducer';
import type {Request} from './requests';
import {statusActions} from './slices/status';

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRequest<Input, Answer>(request: Request<Input, Answer>) {
  const dispatch = useDispatch();
  return useCallback(
    (input: Input) =>
      new Promise<Answer>(reply => dispatch(request({input, reply}))),
    [dispatch, request],
  );
}

export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (key: MessageKey, values?: MessageValues) => {
      dispatch(statusActions.setToast({key, values}));
    },
    [dispatch],
  );
}
