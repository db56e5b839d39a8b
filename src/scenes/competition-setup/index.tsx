import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import Notice from 'components/Notice';
import SchemaForm from 'components/SchemaForm';
import ScrollBody from 'components/ScrollBody';
import TextField from 'components/TextField';
import {useTranslator} from 'context/translator';
import {eventInput} from 'domain/session';
import Screen from 'scenes/shared/screen';
import {layout} from 'theme/layout';

import EventFields from './EventFields';
import LeaveGuard from './LeaveGuard';
import {useCompetitionSetupViewModel} from './useCompetitionSetupViewModel';

function CompetitionSetup() {
  const {t} = useTranslator();
  const {initialValues, save, saved, ...board} = useCompetitionSetupViewModel();
  return (
    <SchemaForm
      schema={eventInput}
      initialValues={initialValues}
      onSubmit={save}>
      {({submit, dirty, failure}) => (
        <Screen
          title={t('swim.competition')}
          footer={
            <View style={layout.stack}>
              {failure !== undefined && <Notice message={failure} />}
              <Button
                testID="event-confirm"
                tone="primary"
                label={t('competition.confirm')}
                onPress={submit}
              />
            </View>
          }>
          <ScrollBody>
            <TextField
              name="name"
              label={t('competition.name')}
              placeholder={t('competition.nameExample')}
            />
            <EventFields {...board} />
          </ScrollBody>
          <LeaveGuard dirty={dirty} saved={saved} />
        </Screen>
      )}
    </SchemaForm>
  );
}

export default memo(CompetitionSetup);
