import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/segmented-control";
import type { SelectProps } from "@/components/select-option";
import { useTheme } from "@/context/theme-context";

const SEGMENT_WIDTH = 74;
const TRACK_PADDING = 3;

/** A segmented control that floats over the artwork. */
export function FloatingSegments<Value extends string>(props: SelectProps<Value>): ReactElement {
  const theme = useTheme();
  const style = {
    width: props.options.length * SEGMENT_WIDTH,
    flexShrink: 1,
    padding: TRACK_PADDING,
    backgroundColor: theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };
  return <SegmentedControl {...props} style={style} />;
}
