import Svg, { Circle, Path } from "react-native-svg";

import { useAppTheme } from "~/theme";
import flareMark from "~/theme/flareMark.json";

export function FlareMark({ size }) {
  const { colors } = useAppTheme();
  const { viewBoxSize, coreRadius, rayWidth, raysPath } = flareMark;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
    >
      <Circle
        cx={viewBoxSize / 2}
        cy={viewBoxSize / 2}
        r={coreRadius}
        fill={colors.sos}
      />
      <Path
        d={raysPath}
        stroke={colors.sos}
        strokeWidth={rayWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
