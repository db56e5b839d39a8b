import {lruMemoize} from '@reduxjs/toolkit';
import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useIsActive} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'react-redux';

import type {RootState} from 'data/redux/reducer';
import {selectLaneStatus} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';

const SWIPE_FROM = 12;
const HIDE_FROM = 80;

/** `buttonsFrom` is where, across the row, Stop and Lap begin. */
export function useSwipeToHide(laneNumber: number, buttonsFrom: number) {
  const {dispatch, getState, subscribe} = useStore<RootState>();
  const isLifted = useIsActive();
  const status = selectLaneStatus(getState(), laneNumber);
  const row = useSharedValue({status, isLifted});
  const touch = useSharedValue({x: 0, y: 0, status, swiped: false});
  const offset = useSharedValue(0);

  // Straight from the store: a render would set the gesture up again in every lane.
  useEffect(() => {
    const publish = lruMemoize((latest: typeof status) =>
      row.set({status: latest, isLifted}),
    );
    const follow = () => publish(selectLaneStatus(getState(), laneNumber));
    follow();
    return subscribe(follow);
  }, [getState, subscribe, laneNumber, row, isLifted]);

  const gesture = useMemo(() => {
    const hide = (wasIdle: boolean) =>
      dispatch(timerActions.hideLane({laneNumber, wasIdle}));
    return Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(({allTouches: [finger], numberOfTouches}, swipe) => {
        'worklet';
        if (!finger || numberOfTouches > 1) {
          return;
        }
        touch.set({
          x: finger.absoluteX,
          y: finger.absoluteY,
          status: row.get().status,
          swiped: false,
        });
        if (row.get().status !== 'idle' && finger.x >= buttonsFrom) {
          swipe.fail();
        }
      })
      .onTouchesMove(({allTouches: [finger]}, swipe) => {
        'worklet';
        const began = touch.get();
        if (!finger || began.swiped) {
          return;
        }
        const leftward = began.x - finger.absoluteX;
        if (
          row.get().isLifted ||
          Math.abs(finger.absoluteY - began.y) > Math.max(leftward, SWIPE_FROM)
        ) {
          swipe.fail();
        } else if (leftward > SWIPE_FROM) {
          touch.set({...began, swiped: true});
          if (began.status === 'running') {
            // Refused without ever activating, which would swallow other fingers.
            swipe.fail();
            scheduleOnRN(hide, false);
          } else {
            swipe.activate();
          }
        }
      })
      .onUpdate(({absoluteX}) => {
        'worklet';
        offset.set(Math.min(0, absoluteX - touch.get().x));
      })
      .onEnd(({absoluteX}, completed) => {
        'worklet';
        if (completed && touch.get().x - absoluteX > HIDE_FROM) {
          scheduleOnRN(hide, touch.get().status === 'idle');
        }
        offset.set(withTiming(0));
      });
  }, [dispatch, laneNumber, buttonsFrom, row, touch, offset]);

  return {
    gesture,
    slide: useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]})),
    reveal: useAnimatedStyle(() => ({
      opacity: Math.min(1, -offset.get() / HIDE_FROM),
    })),
    /** The row follows the finger, so a swipe still ends inside what it first pressed. */
    unlessSwiped: (press: () => void) => () => {
      if (!touch.get().swiped) {
        press();
      }
    },
  };
}
