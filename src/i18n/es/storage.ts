export default {
  timer: 'los carriles',
  roster: 'los alumnos y grupos',
  pools: 'las piscinas',
  settings: 'los ajustes',
  entitlement: 'tu compra',
  history: 'algunas sesiones',
  unreadable:
    'No se pudieron leer los datos de %{what}; siguen intactos. Vuelve a abrir Lanetap.',
  damaged:
    'Los datos de %{what} están dañados. No se han tocado y Lanetap sigue sin ellos.',
  newer:
    'Los datos de %{what} son de un Lanetap más reciente; siguen intactos. Actualiza la app.',
  locked: 'Hasta entonces, sus cambios no se guardarán.',
  unwritable:
    'El teléfono no puede guardar %{what}. No cierres Lanetap y libera espacio.',
};
