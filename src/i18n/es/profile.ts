export default {
  bests: 'Mejores marcas',
  bestsHint: 'Toca una para ver su progresión.',
  poolOfLength: 'Piscina de %{lengthM} m',
  chart: {
    one: 'Gráfica de progresión con 1 tiempo',
    other: 'Gráfica de progresión con %{count} tiempos',
  },
  noSwims: 'Aún no hay tiempos',
  noSwimsHint: 'Asígnale un carril y guarda la sesión.',
};
