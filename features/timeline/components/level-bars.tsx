import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { LabelColor } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";

export const LEVEL_BAR_SPACING = 4;
const MAX_BAR_FRACTION = 0.8;

interface LevelBarsProps {
  /** Each from 0 to 1. */
  readonly levels: readonly number[];
  readonly height: number;
  readonly color: LabelColor;
}

/** Sound levels as a row of vertically centered bars. */
export function LevelBars({ levels, height, color }: LevelBarsProps): ReactElement {
  const theme = useTheme();
  const bars = levels.map((level, index) => {
    const barHeight = Math.max(1, Math.round(level * height * MAX_BAR_FRACTION));
    return `M${(index + 0.5) * LEVEL_BAR_SPACING} ${(height - barHeight) / 2}v${barHeight}`;
  });

  return (
    <Svg width={levels.length * LEVEL_BAR_SPACING} height={height}>
      <Path d={bars.join("")} stroke={theme[color]} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
