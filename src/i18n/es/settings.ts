export default {
  theme: 'Tema',
  system: 'Sistema',
  light: 'Claro',
  dark: 'Oscuro',
  language: 'Idioma',
  buttons: 'Botones del cronómetro',
  vibration: 'Vibración',
  sound: 'Sonido',
  seePlans: 'Ver planes',
  restore: 'Restaurar compras',
  notificationsDenied:
    'Las notificaciones están desactivadas. El cronómetro funciona igual; permítelas en los ajustes del teléfono para ver los carriles en la pantalla de bloqueo.',
  privacy:
    'Sin cuentas, anuncios ni rastreo. Lanetap no envía tus datos a ningún sitio.',
};
