import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import IconButton from 'components/IconButton';
import {useTranslator} from 'context/translator';
import DistancePicker from 'scenes/shared/discipline/DistancePicker';
import StrokePicker from 'scenes/shared/discipline/StrokePicker';
import StudentPicker from 'scenes/shared/student-picker';
import {layout} from 'theme/layout';

import {useLaneSheetViewModel} from './useLaneSheetViewModel';

function LaneSheet({
  laneNumber,
  onClose,
}: {
  laneNumber: number;
  onClose(): void;
}) {
  const {t} = useTranslator();
  const model = useLaneSheetViewModel(laneNumber, onClose);
  const {lane} = model;
  return (
    <StudentPicker
      title={t('swim.lane', {lane: laneNumber})}
      chosenId={lane.studentId}
      takenIds={model.takenIds}
      onChoose={model.assign}
      onClose={onClose}
      actions={
        <>
          <IconButton
            icon={ArrowUp}
            label={t('timer.moveUp')}
            disabled={model.isFirst}
            onPress={() => model.move(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('timer.moveDown')}
            disabled={model.isLast}
            onPress={() => model.move(1)}
          />
          <IconButton
            icon={EyeOff}
            label={t('timer.hideLane')}
            disabled={!model.canHide}
            onPress={model.hide}
          />
        </>
      }>
      {model.isTraining && (
        <View style={layout.stack}>
          <StrokePicker
            value={lane.style}
            onChange={style => model.change({style})}
          />
          <DistancePicker
            poolLengthM={model.poolLengthM}
            value={lane.distanceM}
            onChange={distanceM => model.change({distanceM})}>
            <Button
              icon={CopyCheck}
              label={t('timer.applyToAll')}
              disabled={model.allAlike}
              onPress={model.applyToAll}
              style={layout.grow}
            />
          </DistancePicker>
        </View>
      )}
    </StudentPicker>
  );
}

export default memo(LaneSheet);
