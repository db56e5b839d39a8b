export default {
  nothing: 'Undo',
  redo: 'Redo',
  start: 'Undo start, lane %{lane}',
  lap: 'Undo lap, lane %{lane}',
  stop: 'Undo stop, lane %{lane}',
  reset: 'Undo reset, lane %{lane}',
  generalStart: 'Undo general start',
  generalStop: 'Undo general stop',
  nextRepeat: 'Undo next repeat',
  removeSplit: 'Undo split removal, lane %{lane}',
  endAtLap: 'Undo finish, lane %{lane}',
};
