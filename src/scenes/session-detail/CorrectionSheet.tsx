import {memo} from 'react';
import {useField} from 'react-final-form';

import ChoiceField from 'components/ChoiceField';
import FormSheet from 'components/FormSheet';
import ScrollBody from 'components/ScrollBody';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {
  SWIM_STATUSES,
  swimCorrectionInput,
  swimmersOf,
  type Session,
  type Swim,
  type SwimCorrection,
} from 'domain/session';
import {dotted} from 'i18n/swimLabels';
import DisciplineFields from 'scenes/shared/discipline/DisciplineFields';
import StudentSlot from 'scenes/shared/student-picker/StudentSlot';
import TeamField from 'scenes/shared/student-picker/TeamField';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

interface Props {
  session: Session;
  swim: Swim;
  onSubmit(correction: SwimCorrection): Promise<string | undefined>;
  onClose(): void;
}

function StudentField({takenIds}: {takenIds: string[]}) {
  const {t} = useTranslator();
  const {input} = useField<string | null>('studentId', {allowNull: true});
  return (
    <StudentSlot
      label={t('swim.student')}
      chosenId={input.value}
      takenIds={takenIds}
      onChoose={input.onChange}
    />
  );
}

function CorrectionSheet({
  session: {event, pool, swims},
  swim,
  ...form
}: Props) {
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const takenIds = swims
    .filter(other => other.id !== swim.id && other.repeat === swim.repeat)
    .flatMap(swimmersOf);
  return (
    <FormSheet
      {...form}
      title={dotted(
        t('swim.lane', {lane: swim.laneNumber}),
        labels.finalTime(swim),
      )}
      schema={swimCorrectionInput}
      initialValues={swim}>
      <ScrollBody>
        <ChoiceField
          name="status"
          label={t('swim.status')}
          options={SWIM_STATUSES.map(value => ({
            value,
            label: t(`swim.${value}`),
          }))}
        />
        {event?.isRelay ? (
          <TeamField
            name="team"
            laneNumber={swim.laneNumber}
            takenIds={takenIds}
          />
        ) : (
          <StudentField takenIds={takenIds} />
        )}
        <DisciplineFields poolLengthM={pool.lengthM} isRelay={event?.isRelay} />
        {event && (
          <Text variant="caption" tone="muted">
            {t('session.wholeEvent')}
          </Text>
        )}
      </ScrollBody>
    </FormSheet>
  );
}

export default memo(CorrectionSheet);
