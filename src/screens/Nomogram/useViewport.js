import { useCallback, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { LEVEL_AXES } from '../../components/Chart/frame';
import {
  clampNumber,
  createViewportAround,
  FULL_VIEWPORT,
  getVisibleFraction,
  zoomViewport,
} from '../../components/Chart/viewport';
import { convertBilirubin } from '../../engine';
import { selectChartAges } from '../../stores/chartSelectors';
import { useCalculation } from '../../stores/StoresContext';

const BUTTON_ZOOM_SCALE = 1.6;
const TRANSITION = { duration: 220 };

/** Selects the value's height on the level axis, or the threshold's when there is no value. */
function selectFocusFraction({ input, thresholds, result }) {
  if (thresholds === null) return 0;
  const levelMgdl = result?.bilirubinMgdl ?? thresholds.photoThresholdMgdl;
  return convertBilirubin(levelMgdl, 'mgdl', input.unit) / LEVEL_AXES[input.unit].topLevel;
}

/** Holds the chart's viewport in a shared value, with the controls that work without a gesture. */
export function useViewport() {
  const { ageHours, earliestHours } = useCalculation(selectChartAges);
  const focusFraction = useCalculation(selectFocusFraction);
  const presets = { baby: createViewportAround(ageHours, earliestHours), full: FULL_VIEWPORT };
  const viewport = useSharedValue(presets.baby);
  const [presetName, setPresetName] = useState('baby');
  const clearPreset = useCallback(() => setPresetName(null), []);

  function selectPreset(name) {
    setPresetName(name);
    viewport.set(withTiming(presets[name], TRANSITION));
  }

  function zoomAboutBaby(scale) {
    const current = viewport.get();
    const focusX = (ageHours - current.startHour) / current.spanHours;
    const focusY =
      1 - (focusFraction - current.bottomFraction) / getVisibleFraction(current.spanHours);
    const zoomed = zoomViewport(
      current,
      scale,
      clampNumber(focusX, 0, 1),
      clampNumber(focusY, 0, 1),
    );
    clearPreset();
    viewport.set(withTiming(zoomed, TRANSITION));
  }

  return {
    viewport,
    presetName,
    selectPreset,
    clearPreset,
    zoomIn: () => zoomAboutBaby(BUTTON_ZOOM_SCALE),
    zoomOut: () => zoomAboutBaby(1 / BUTTON_ZOOM_SCALE),
  };
}
