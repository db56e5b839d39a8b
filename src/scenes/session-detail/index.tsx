import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {View} from 'react-native';

import DeleteButton from 'components/DeleteButton';
import FormSheet from 'components/FormSheet';
import IconButton from 'components/IconButton';
import ScrollBody from 'components/ScrollBody';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectSession} from 'data/redux/selectors';
import {sessionTextInput, sessionType, type Session} from 'domain/session';
import {ExportButtons} from 'features/export';
import {dotted} from 'i18n/swimLabels';
import type {ScreenProps} from 'scenes/navigation/routes';
import ResultList from 'scenes/shared/result-list';
import Screen from 'scenes/shared/screen';
import SessionTextFields from 'scenes/shared/SessionTextFields';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import CorrectionSheet from './CorrectionSheet';
import {useSessionDetailViewModel} from './useSessionDetailViewModel';

function SavedSession({session}: {session: Session}) {
  const {t, formatDate, formatTimeOfDay} = useTranslator();
  const labels = useSwimLabels();
  const model = useSessionDetailViewModel(session);
  const {title, notes, startedAt, event, swims} = session;
  const {editing} = model;
  return (
    <Screen
      testID="session-detail"
      title={t(`swim.${sessionType(session)}`)}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('session.edit')}
            onPress={() => model.edit('text')}
          />
          <DeleteButton
            label={t('session.delete')}
            question={t('session.deleteQuestion')}
            consequence={t('session.deleteConsequence', {
              title,
              count: swims.length,
            })}
            onDelete={model.remove}
          />
        </>
      }>
      <ResultList
        results={session}
        renderAction={swim => (
          <IconButton
            icon={Pencil}
            tone="muted"
            label={t('timer.inLane', {
              action: t('session.correct'),
              lane: swim.laneNumber,
            })}
            onPress={() => model.edit(swim)}
          />
        )}
        header={
          <>
            <View>
              <Text variant="title" selectable>
                {title}
              </Text>
              {event && (
                <Text variant="strong" tone="accent">
                  {dotted(event.name, labels.discipline(event))}
                </Text>
              )}
              <Text variant="caption" tone="muted">
                {dotted(
                  formatDate(startedAt),
                  formatTimeOfDay(startedAt),
                  labels.pool(session.pool),
                )}
              </Text>
            </View>
            <ExportButtons session={session} />
            {notes !== '' && <Text selectable>{notes}</Text>}
          </>
        }
      />
      {editing === 'text' ? (
        <FormSheet
          title={t('session.edit')}
          schema={sessionTextInput}
          initialValues={{title, notes}}
          onSubmit={model.saveText}
          onClose={model.stopEditing}>
          <ScrollBody>
            <SessionTextFields defaultTitle={model.defaultTitle} />
          </ScrollBody>
        </FormSheet>
      ) : (
        editing && (
          <CorrectionSheet
            session={session}
            swim={editing}
            onSubmit={correction => model.correct(editing, correction)}
            onClose={model.stopEditing}
          />
        )
      )}
    </Screen>
  );
}

function SessionDetail({route}: ScreenProps<'SessionDetail'>) {
  const session = useAppSelector(state =>
    selectSession(state, route.params.sessionId),
  );
  return session ? <SavedSession session={session} /> : null;
}

export default memo(SessionDetail);
