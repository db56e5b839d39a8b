export default {
  results: 'Resultados',
  name: 'Nombre de la prueba',
  nameExample: 'Final del campeonato del club',
  kind: 'Tipo de prueba',
  individual: 'Individual',
  relay: 'Relevo',
  individualHint: 'Toca un carril del cronómetro para asignarle un nadador.',
  relayHint:
    'Cada parcial cierra una posta y el cuarto acaba la prueba. Un carril vacío compite sin nombres.',
  confirm: 'Cronometrar la prueba',
};
