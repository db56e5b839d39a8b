/** Rows that are lifted, being swiped, or in a list that doesn't scroll. */
const ROWS_THAT_DONT_PAN = [
  'z-index: 999;',
  'translateX(-',
  'touch-action: none;',
]
  .map(style => `[style*="${style}"]`)
  .join();
const GLIDE_FRAME_MS = 100;

/** Stops Chromium from doing things with a finger that a phone app never sees. */
export function makeTouchPhoneLike() {
  // Left to pan, it cancels the pointer that drags a lane, and takes the tap
  // after a swipe for the end of a fling.
  document.addEventListener(
    'touchmove',
    event => {
      if (
        event.cancelable &&
        (event.target as Element).closest(ROWS_THAT_DONT_PAN)
      ) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
  // The finger that stops a gliding list belongs to the list.
  let scrolledAt = -Infinity;
  document.addEventListener(
    'scroll',
    () => (scrolledAt = performance.now()),
    true,
  );
  document.addEventListener('scrollend', () => (scrolledAt = -Infinity), true);
  document.addEventListener(
    'pointerdown',
    event => {
      if (event.isPrimary && performance.now() - scrolledAt < GLIDE_FRAME_MS) {
        event.stopPropagation();
      }
    },
    true,
  );
  document.addEventListener('contextmenu', event => {
    const isTyping = (event.target as Element).matches('input, textarea');
    if (event.pointerType === 'touch' && !isTyping) {
      event.preventDefault();
    }
  });
}
