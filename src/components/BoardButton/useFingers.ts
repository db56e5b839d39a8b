import {useRef, useState} from 'react';
import type {GestureResponderEvent, PointerEvent} from 'react-native';

/** A finger that travels further than this up or down is scrolling. */
const SCROLL_SLOP = 10;

/**
 * When a press takes effect: as the finger lands, as it lifts without having
 * scrolled, or as an ordinary press. The first two see every finger, and report
 * the instant at which it landed.
 */
export type Trigger = 'landing' | 'lift' | 'press';

export type OnTap = (timeStamp: number) => void;

/** Keyboards and screen readers press with no touches and no click count. */
function cameFromPointer(nativeEvent: object) {
  return (
    'changedTouches' in nativeEvent ||
    ('detail' in nativeEvent && nativeEvent.detail !== 0)
  );
}

export function useFingers(trigger: Trigger, onTap: OnTap, disabled: boolean) {
  const [held, setHeld] = useState(false);
  const landed = useRef(new Map<number, {y: number; tap(): void}>());

  // A disabled button hears no lift.
  if (held && disabled) {
    setHeld(false);
  }

  function release({nativeEvent}: PointerEvent) {
    landed.current.delete(nativeEvent.pointerId);
    setHeld(false);
  }

  const handlers = {
    onPointerDown({
      nativeEvent: {button, pointerId, clientY},
      timeStamp,
    }: PointerEvent) {
      if (disabled || button > 0) {
        return;
      }
      setHeld(true);
      if (trigger === 'landing') {
        onTap(timeStamp);
      } else if (trigger === 'lift') {
        landed.current.set(pointerId, {
          y: clientY,
          tap: () => onTap(timeStamp),
        });
      }
    },
    onPointerUp(event: PointerEvent) {
      const finger = landed.current.get(event.nativeEvent.pointerId);
      if (
        finger &&
        Math.abs(event.nativeEvent.clientY - finger.y) <= SCROLL_SLOP
      ) {
        finger.tap();
      }
      release(event);
    },
    onPointerCancel: release,
    onPointerLeave: release,
    onPress({nativeEvent, timeStamp}: GestureResponderEvent) {
      if (trigger === 'press' || !cameFromPointer(nativeEvent)) {
        onTap(timeStamp);
      }
    },
  };

  return {held, handlers};
}
