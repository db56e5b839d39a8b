export default {
  title: 'Título',
  notes: 'Notas',
  included: 'Tiempos incluidos: %{included} de %{total}',
  stoppedTogether: 'Con la parada general',
  stoppedTogetherNote:
    'La parada general detuvo varios carriles a la vez. Comprueba que habían llegado.',
  discardTimes: 'Descartar tiempos',
  discardQuestion: '¿Descartar estos tiempos?',
  discardConsequence: {
    one: 'El tiempo sin guardar y sus parciales se perderán para siempre.',
    other:
      'Los %{count} tiempos sin guardar y sus parciales se perderán para siempre.',
  },
  edit: 'Editar título y notas',
  correct: 'Corregir datos',
  wholeEvent: 'El estilo y la distancia cambian para toda la prueba.',
  delete: 'Eliminar sesión',
  deleteQuestion: '¿Eliminar esta sesión?',
  deleteConsequence: {
    one: '«%{title}» se borrará para siempre, con su tiempo, sus parciales y la mejor marca que incluya.',
    other:
      '«%{title}» se borrará para siempre, con sus %{count} tiempos, sus parciales y las mejores marcas que incluya.',
  },
  deleted: 'Sesión eliminada',
  changeFailed:
    'El teléfono no pudo guardar el cambio. Libera espacio y reinténtalo.',
  pdfExport: 'Exportar PDF',
  csvExport: 'Exportar CSV',
  exportFailed: 'La exportación ha fallado: %{cause}',
  exportTimedOut: 'La exportación tardó demasiado y se detuvo.',
};
