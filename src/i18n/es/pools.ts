export default {
  title: 'Piscinas',
  pool: 'Piscina',
  firstName: 'Mi piscina',
  manage: 'Gestionar piscinas',
  add: 'Añadir piscina',
  edit: 'Editar piscina',
  delete: 'Eliminar piscina',
  deleteQuestion: '¿Eliminar esta piscina?',
  deleteConsequence:
    'Se eliminará «%{name}». Las sesiones guardadas conservan su nombre y su largo.',
  inUse: 'En uso',
  length: 'Largo de la piscina',
  customLength: 'Largo en metros (de 10 a 100)',
  laneCount: 'Carriles (de 1 a 12)',
  lastPool: 'La última piscina no se puede eliminar.',
  timingInProgress:
    'No se pueden eliminar piscinas mientras haya tiempos sin guardar.',
  full: 'Lanetap admite hasta %{limit} piscinas. Elimina alguna antes.',
};
