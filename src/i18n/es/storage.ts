export default {
  timer: 'los carriles',
  roster: 'los alumnos y grupos',
  pools: 'las piscinas',
  settings: 'los ajustes',
  entitlement: 'tu compra',
  history: 'algunas sesiones',
  unreadable: 'No se pudo leer %{what}. Nada se ha borrado: reabre Lanetap.',
  damaged:
    'Hay datos dañados en %{what}. Se han apartado y Lanetap sigue sin ellos.',
  newer: 'Un Lanetap más nuevo guardó %{what}. Nada se ha borrado: actualiza.',
  locked: 'No se guardarán cambios.',
  unwritable:
    'El teléfono no puede guardar %{what}. No cierres Lanetap y libera espacio.',
};
