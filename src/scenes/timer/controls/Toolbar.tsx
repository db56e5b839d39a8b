import {useNavigation} from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import BoardButton from 'components/BoardButton';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectBoard, selectEvent} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {canSave, isStopped} from 'domain/board/lanes';
import {layout} from 'theme/layout';

import styles, {TOOL_FONT_SIZE} from './styles';
import UndoButton from './UndoButton';

function Toolbar({sideways, onSave}: {sideways: boolean; onSave(): void}) {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const event = useAppSelector(selectEvent);
  const canRedo = useAppSelector(state => state.timer.undone.length > 0);
  const canRepeat = useAppSelector(state =>
    selectBoard(state).lanes.some(isStopped),
  );
  const saveable = useAppSelector(state => canSave(selectBoard(state)));
  return (
    <View style={[styles.tools, sideways && styles.toolsSideways]}>
      <View style={[styles.tools, !sideways && layout.fill]}>
        <UndoButton />
        <BoardButton
          testID="redo"
          trigger="lift"
          tone="plain"
          icon={Redo}
          fontSize={TOOL_FONT_SIZE}
          spokenLabel={t('undo.redo')}
          disabled={!canRedo}
          onTap={() => dispatch(timerActions.redo())}
        />
      </View>
      <View style={[styles.tools, !sideways && styles.sessionTools]}>
        {event ? (
          <BoardButton
            trigger="press"
            tone="plain"
            fontSize={TOOL_FONT_SIZE}
            label={event.name}
            onTap={() => navigation.navigate('CompetitionSetup')}
            style={styles.tool}
          />
        ) : (
          <BoardButton
            testID="next-repeat"
            trigger="lift"
            tone="plain"
            fontSize={TOOL_FONT_SIZE}
            label={t('timer.nextRepeat')}
            disabled={!canRepeat}
            onTap={() => dispatch(timerActions.nextRepeat())}
            style={styles.tool}
          />
        )}
        <BoardButton
          testID="save-session"
          trigger="press"
          tone="primary"
          fontSize={TOOL_FONT_SIZE}
          label={t(event ? 'competition.results' : 'timer.saveSession')}
          disabled={!saveable}
          onTap={onSave}
          style={event ? styles.results : styles.tool}
        />
      </View>
    </View>
  );
}

export default memo(Toolbar);
