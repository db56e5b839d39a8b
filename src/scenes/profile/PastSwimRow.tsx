import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import ListRow from 'components/ListRow';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {PastSwim} from 'domain/bests';
import {isFinished, lapsOf} from 'domain/splits';
import {formatTime} from 'domain/time';
import {dotted} from 'i18n/swimLabels';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

function PastSwimRow({
  session,
  swim,
  studentId,
}: PastSwim & {studentId: string}) {
  const {t, formatDate} = useTranslator();
  const labels = useSwimLabels();
  const navigation = useNavigation();
  const leg = lapsOf(swim.cumulativeMs)[swim.team.indexOf(studentId)];
  return (
    <ListRow
      testID="past-swim"
      title={labels.discipline(session.event ?? swim)}
      detail={dotted(
        !isFinished(swim) && t(`swim.${swim.status}`),
        formatDate(session.startedAt),
        t('profile.poolOfLength', {lengthM: session.pool.lengthM}),
        leg && `${t('swim.leg', {leg: leg.number})}: ${formatTime(leg.lapMs)}`,
      )}
      trailing={
        <Text variant="heading" tone={isFinished(swim) ? 'text' : 'muted'}>
          {labels.finalTime(swim)}
        </Text>
      }
      onPress={() =>
        navigation.navigate('SessionDetail', {sessionId: session.id})
      }
    />
  );
}

export default memo(PastSwimRow);
