export default {
  selectToShare: 'Elegir alumnos para compartir',
  selectAll: 'Seleccionar todos los mostrados',
  selected: {one: '1 elegido', other: '%{count} elegidos'},
  tooMany: 'Un enlace admite hasta %{limit} alumnos. Envía el resto en otro.',
  share: 'Compartir',
  shareCount: {one: 'Compartir 1 alumno', other: 'Compartir %{count} alumnos'},
  privacy:
    'El propio enlace contiene sus nombres, niveles y grupos, pero no sus tiempos. Quien lo tenga podrá leerlos.',
  shareLink: 'Compartir enlace',
  copyLink: 'Copiar enlace',
  copied: 'Enlace copiado',
  failed: 'El teléfono no pudo entregar el enlace. Reinténtalo.',
  pasteLink: 'Pegar enlace',
  linkLabel: 'El enlace, o el mensaje que lo contiene',
  fromClipboard: 'Pegar del portapapeles',
  clipboardEmpty:
    'No se pudo leer texto del portapapeles. Pégalo en el cuadro.',
  preview: 'Ver alumnos',
  import: 'Importar',
  importCount: {one: 'Importar 1 alumno', other: 'Importar %{count} alumnos'},
  imported: {one: '1 alumno importado', other: '%{count} alumnos importados'},
  inLink: {
    one: '1 alumno en este enlace',
    other: '%{count} alumnos en este enlace',
  },
  skipped: {one: 'se omitirá 1', other: 'se omitirán %{count}'},
  duplicate: 'Duplicado',
  invalidHint:
    'Está cortado, es de otra versión o tiene más de %{limit} alumnos. No ha cambiado nada. Pide que te lo reenvíen.',
  openStudents: 'Ir a Alumnos',
};
