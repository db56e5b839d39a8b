export default {
  nothing: 'Deshacer',
  redo: 'Rehacer',
  start: 'Deshacer salida, carril\u00a0%{lane}',
  lap: 'Deshacer parcial, carril\u00a0%{lane}',
  stop: 'Deshacer parada, carril\u00a0%{lane}',
  reset: 'Deshacer reinicio, carril\u00a0%{lane}',
  generalStart: 'Deshacer salida general',
  generalStop: 'Deshacer parada general',
  nextRepeat: 'Deshacer repetición',
  removeSplit: 'Deshacer borrado, carril\u00a0%{lane}',
  endAtLap: 'Deshacer llegada, carril\u00a0%{lane}',
};
