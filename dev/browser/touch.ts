/** The reorderable list raises the row it lifts to this level. */
const LIFTED_ROW = '[style*="z-index: 999;"]';
const UNSCROLLABLE_ROW = '[style*="touch-action: none;"]';

/** Stops Chromium from doing things with a finger that a phone app never sees. */
export function makeTouchPhoneLike() {
  // Left to pan, it cancels the pointer that drags a lane, and takes the tap
  // after a swipe for the end of a fling.
  document.addEventListener(
    'touchmove',
    event => {
      if (
        event.cancelable &&
        (event.target as Element).closest(`${LIFTED_ROW}, ${UNSCROLLABLE_ROW}`)
      ) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
  document.addEventListener('contextmenu', event => {
    const isTyping = (event.target as Element).matches('input, textarea');
    if (event.pointerType === 'touch' && !isTyping) {
      event.preventDefault();
    }
  });
}
