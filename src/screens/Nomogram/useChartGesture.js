import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createFrame, getHourAtX, projectHour } from '../../components/Chart/frame';
import { clampNumber, panViewport, zoomViewport } from '../../components/Chart/viewport';
import { chartSizes } from '../../components/theme';
import { limits } from '../../guideline';

const MAX_HOUR = limits.maxAgeHours;
const SNAP_DISTANCE = chartSizes.snapDistance;

/**
 * Returns the midpoint of the touches as fractions of the plot. Touch coordinates are always
 * relative to the view; the origin of a pinch event's focalX and focalY varies by platform.
 */
function getTouchCenter(touches, plot) {
  'worklet';
  return {
    x: touches.reduce((sum, { x }) => sum + x, 0) / touches.length / plot.width,
    y: touches.reduce((sum, { y }) => sum + y, 0) / touches.length / plot.height,
  };
}

/** Pinch and drag change `viewport` on the UI thread. A tap reports the hour under it. */
export function useChartGesture({ plot, viewport, ageHours, onReadOut, onGestureStart }) {
  const pinchFocus = useSharedValue({ x: 0.5, y: 0.5 });
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(() => scheduleOnRN(onGestureStart))
      .onTouchesMove(({ allTouches }) => pinchFocus.set(getTouchCenter(allTouches, plot)))
      .onChange(({ scaleChange }) => {
        const { x, y } = pinchFocus.get();
        viewport.set(zoomViewport(viewport.get(), scaleChange, x, y));
      });

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .averageTouches(true)
      .onStart(() => scheduleOnRN(onGestureStart))
      .onChange(({ changeX, changeY }) => {
        viewport.set(panViewport(viewport.get(), changeX / plot.width, changeY / plot.height));
      });

    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .onEnd(({ x }, isSuccess) => {
        if (!isSuccess) return;
        const frame = createFrame(plot, viewport.get());
        const isOnBaby = Math.abs(projectHour(frame, ageHours) - x) <= SNAP_DISTANCE;
        const tappedHour = clampNumber(Math.round(getHourAtX(frame, x)), 0, MAX_HOUR);
        scheduleOnRN(onReadOut, isOnBaby ? ageHours : tappedHour);
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [plot, viewport, pinchFocus, ageHours, onReadOut, onGestureStart]);
}
