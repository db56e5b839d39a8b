import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBoard,
  selectEvent,
  selectLane,
  selectStudentsById,
} from 'data/redux/selectors';
import {keptIn, measuredMs, statusOf} from 'domain/board/lanes';
import {entryOf} from 'domain/board/results';
import {legStroke, RELAY_LEGS} from 'domain/relay';
import {shortName} from 'domain/roster';
import {lapsOf} from 'domain/splits';
import {formatShortTime} from 'domain/time';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {charactersThatFit, type Density} from 'scenes/timer/density';
import {useApproximateMark} from 'scenes/timer/useApproximateMark';

export function useLaneRowViewModel(laneNumber: number, density: Density) {
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const students = useAppSelector(selectStudentsById);
  const event = useAppSelector(selectEvent);
  const lane = useAppSelector(state => selectLane(state, laneNumber));
  const kept = useAppSelector(state => keptIn(selectBoard(state), laneNumber));
  const previous = kept.at(-1)?.run;
  const mark = useApproximateMark(lane.run);
  const previousMark = useApproximateMark(previous);

  const {studentId, team, style, distanceM} = entryOf({event}, lane);
  const legIndex = Math.min(lane.run?.lapEpochMs.length ?? 0, RELAY_LEGS - 1);
  const swimmerId = team[legIndex] ?? studentId;
  const swimmer = students.get(swimmerId ?? '');
  const fullName = labels.student(swimmerId);
  const discipline = event?.isRelay
    ? `${legIndex + 1}/${RELAY_LEGS} ${t(`swim.${legStroke(style, legIndex)}Short`)}`
    : `${distanceM} ${t(`swim.${style}Short`)}`;
  const {stacked, nameWidth, nameSize, detailSize} = density;
  const besideName = stacked ? (discipline.length * detailSize) / nameSize : 0;
  const isCrowded =
    fullName.length + besideName > charactersThatFit(nameWidth, nameSize);

  function repeatLine(previousMs: number) {
    const values = {
      repeat: kept.length + 1,
      previous: previousMark + formatShortTime(previousMs),
    };
    const full = t('timer.repeatAndPrevious', values);
    return full.length > charactersThatFit(nameWidth, detailSize)
      ? t('timer.repeatAndPreviousShort', values)
      : full;
  }

  return {
    run: lane.run,
    status: statusOf(lane),
    mark,
    fullName,
    isAssigned: swimmerId !== null,
    name: swimmer && isCrowded ? shortName(swimmer) : fullName,
    discipline,
    laps: lane.run ? lapsOf(measuredMs(lane.run)) : [],
    repeat:
      previous && repeatLine(previous.stopEpochMs - previous.startEpochMs),
  };
}
