import {useAppSelector} from 'data/redux/hooks';
import {selectBoard} from 'data/redux/selectors';
import {isApproximate} from 'domain/board/lanes';
import type {Run} from 'domain/board/model';
import {APPROXIMATE_MARK} from 'i18n/swimLabels';

/** What goes before a run's times: nothing, unless the clock had to estimate. */
export const useApproximateMark = (run: Run | null | undefined) =>
  useAppSelector(state =>
    run && isApproximate(selectBoard(state), run) ? APPROXIMATE_MARK : '',
  );
