import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Box, sizes, useTheme } from './theme';

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Box aria-hidden>
      <Svg width={sizes.logo[size]} height={sizes.logo[size]} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={27} fill={colors.logoBackground} />
        <Path
          d="M19 75 C30 40 48 29 82 28"
          fill="none"
          stroke={colors.logoCurve}
          strokeWidth={8.5}
          strokeLinecap="round"
        />
        <Circle cx={62} cy={63} r={12} fill={colors.patientMarker} />
      </Svg>
    </Box>
  );
}
