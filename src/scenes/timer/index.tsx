import {memo} from 'react';
import {View} from 'react-native';

import Container from 'components/Container';
import SaveSheet from 'scenes/shared/save-sheet';
import {layout} from 'theme/layout';

import Board from './board';
import GeneralButtons from './controls/GeneralButtons';
import Toolbar from './controls/Toolbar';
import LaneSheet from './lane-sheet';
import LapsSheet from './laps-sheet';
import styles from './styles';
import TopBar from './top-bar';
import {useTimerViewModel} from './useTimerViewModel';

function Timer() {
  const model = useTimerViewModel();
  const {sheet, sideways, closeSheet} = model;
  const toolbar = <Toolbar sideways={sideways} onSave={model.save} />;
  const generalButtons = (
    <GeneralButtons sideways={sideways} height={model.generalHeight} />
  );

  return (
    <Container aboveTabs>
      <TopBar />
      <View
        style={[styles.deck, sideways && styles.sideways]}
        onLayout={model.measure}
        testID="timer">
        {model.measured && (
          <>
            {!sideways && toolbar}
            <View style={layout.fill}>
              <Board
                onOpenSetup={model.openSetup}
                onOpenLaps={model.openLaps}
              />
            </View>
            {sideways ? (
              <View style={styles.side}>
                {toolbar}
                {generalButtons}
              </View>
            ) : (
              generalButtons
            )}
          </>
        )}
      </View>
      {sheet?.kind === 'setup' && (
        <LaneSheet laneNumber={sheet.laneNumber} onClose={closeSheet} />
      )}
      {sheet?.kind === 'laps' && (
        <LapsSheet laneNumber={sheet.laneNumber} onClose={closeSheet} />
      )}
      {sheet?.kind === 'save' && <SaveSheet onClose={closeSheet} />}
    </Container>
  );
}

export default memo(Timer);
