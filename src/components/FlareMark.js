import Svg, { Circle, Path } from "react-native-svg";

import { sizes, useAppTheme } from "~/theme";
import flareMark from "~/theme/flareMark.json";

export function FlareMark({ size = sizes.icon, color }) {
  const { colors } = useAppTheme();
  const { viewBoxSize, coreRadius, rayWidth, raysPath } = flareMark;
  const markColor = color ?? colors.sos;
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
        fill={markColor}
      />
      <Path
        d={raysPath}
        stroke={markColor}
        strokeWidth={rayWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
