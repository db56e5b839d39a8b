import {useNavigation} from '@react-navigation/native';
import Stopwatch from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';

import ListRow from 'components/ListRow';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import type {Session} from 'domain/session';
import {dotted} from 'i18n/swimLabels';

function SessionRow({
  session: {id, title, startedAt, pool, event, swims},
}: {
  session: Session;
}) {
  const colours = usePalette();
  const {t, formatDate, formatTimeOfDay} = useTranslator();
  const navigation = useNavigation();
  return (
    <ListRow
      testID="session-row"
      leading={
        event ? (
          <Trophy size={24} color={colours.warning} />
        ) : (
          <Stopwatch size={24} color={colours.accent} />
        )
      }
      title={title}
      detail={[
        dotted(
          event?.name ?? t('swim.training'),
          t('swim.swims', {count: swims.length}),
        ),
        dotted(formatDate(startedAt), formatTimeOfDay(startedAt), pool.name),
      ].join('\n')}
      onPress={() => navigation.navigate('SessionDetail', {sessionId: id})}
    />
  );
}

export default memo(SessionRow);
