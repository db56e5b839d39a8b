export default {
  empty: 'No hay sesiones guardadas',
  emptyHint: 'Cronometra una serie y pulsa Guardar sesión.',
  openTimer: 'Abrir el cronómetro',
  noMatch: 'Ninguna sesión coincide',
  noMatchHint: 'Prueba con otro tipo u otra piscina.',
  allTypes: 'Todas',
  allPools: 'Todas las piscinas',
};
