import { useCalculation } from '../../stores/StoresContext';

/**
 * Renders a string selected from the calculation, inside a Text. A keystroke then updates only
 * the string, and not the styled components around it.
 */
export function CalculationText({ select }) {
  return useCalculation(select);
}
