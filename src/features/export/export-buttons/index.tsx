import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import Notice from 'components/Notice';
import {useTranslator} from 'context/translator';
import type {Session} from 'domain/session';
import {layout} from 'theme/layout';

import {useExportViewModel} from './useExportViewModel';

const FORMATS = [
  {format: 'pdf', icon: FileText, tone: 'primary'},
  {format: 'csv', icon: FileSpreadsheet, tone: 'plain'},
] as const;

function ExportButtons({session}: {session: Session}) {
  const {t} = useTranslator();
  const {isPro, running, failure, start} = useExportViewModel(session);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {FORMATS.map(({format, icon, tone}) => (
          <Button
            key={format}
            testID={`export-${format}`}
            label={t(`session.${format}Export`)}
            icon={isPro ? icon : Lock}
            tone={tone}
            busy={running === format}
            disabled={running !== null}
            onPress={() => start(format)}
            style={layout.grow}
          />
        ))}
      </View>
      {failure && (
        <>
          <Notice
            message={t(
              failure.timedOut
                ? 'session.exportTimedOut'
                : 'session.exportFailed',
              {cause: failure.cause},
            )}
          />
          <Button
            label={t('common.retry')}
            onPress={() => start(failure.format)}
          />
        </>
      )}
    </View>
  );
}

export default memo(ExportButtons);
