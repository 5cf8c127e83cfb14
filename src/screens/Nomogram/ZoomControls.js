import { IconButton } from '../../components/Button';
import { SegmentedControl } from '../../components/Form/SegmentedControl';
import { Row, WrappingRow } from '../../components/Row';

const PRESET_OPTIONS = [
  { value: 'baby', label: 'Around this baby' },
  { value: 'full', label: 'All 14 days' },
];

export function ZoomControls({ presetName, selectPreset, zoomIn, zoomOut }) {
  return (
    <WrappingRow justifyContent="center" gap="s">
      <SegmentedControl
        label="Chart range"
        size="chartRange"
        options={PRESET_OPTIONS}
        value={presetName}
        onChange={selectPreset}
      />
      <Row gap="none" borderRadius="control" backgroundColor="primaryContainer">
        <IconButton label="Zoom out" icon="zoom-out" onPress={zoomOut} />
        <IconButton label="Zoom in" icon="zoom-in" onPress={zoomIn} />
      </Row>
    </WrappingRow>
  );
}
