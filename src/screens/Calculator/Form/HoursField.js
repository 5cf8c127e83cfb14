import { NumberField, NumberFieldFrame } from '../../../components/Form/TextField';

export function HoursField(props) {
  return (
    <NumberFieldFrame suffix="h">
      <NumberField hasSuffix {...props} />
    </NumberFieldFrame>
  );
}
