import {useState} from 'react';

import {useAppSelector, useRequest} from 'data/redux/hooks';
import {
  exportSession,
  type ExportFailure,
  type ExportFormat,
} from 'features/export/saga';
import {useProGate} from 'features/subscription';
import type {Session} from 'domain/session';

export function useExportViewModel(session: Session) {
  const {isPro, withPro} = useProGate();
  const requestExport = useRequest(exportSession);
  const running = useAppSelector(state => state.status.exporting);
  const [failure, setFailure] = useState<
    (ExportFailure & {format: ExportFormat}) | null
  >(null);

  const start = (format: ExportFormat) =>
    withPro('export', async () => {
      setFailure(null);
      const failed = await requestExport({session, format});
      setFailure(failed && {...failed, format});
    });

  return {isPro, running, failure, start};
}
