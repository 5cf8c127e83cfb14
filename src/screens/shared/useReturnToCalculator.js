import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCalculator } from '../../stores/StoresContext';

/**
 * Leaves a screen that shows the current baby once that baby needs confirming, or when
 * `hasNothingToShow`. Returns true while leaving, so that the screen can hide its content.
 */
export function useReturnToCalculator(hasNothingToShow = false) {
  const navigation = useNavigation();
  const isLeaving = useCalculator((state) => state.needsBabyConfirmation) || hasNothingToShow;
  useEffect(() => {
    if (isLeaving) navigation.popTo('Calculator');
  }, [isLeaving, navigation]);
  return isLeaving;
}
