import { chartSizes, Text } from '../theme';

export function ChartText(props) {
  return (
    <Text
      variant="captionStrong"
      textAlign="center"
      maxFontSizeMultiplier={chartSizes.maxFontScale}
      {...props}
    />
  );
}
