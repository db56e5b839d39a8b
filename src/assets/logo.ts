/** A fingertip's ripple over two lanes of water, drawn with round line caps. */
export const LOGO = {
  size: 64,
  cornerRadius: 15,
  strokeWidth: 5,
  strokes:
    'M18.4 30A14.5 14.5 0 1 1 45.6 30' +
    'M11 41q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0' +
    'M11 51q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0',
  dot: {cx: 32, cy: 25, r: 6},
} as const;

export const BRAND_NAME = 'Lanetap';
