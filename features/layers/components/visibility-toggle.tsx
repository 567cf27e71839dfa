import type { ReactElement } from "react";

import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import type { LabelColor } from "@/constants/theme";

interface VisibilityToggleProps {
  readonly name: string;
  readonly isVisible: boolean;
  readonly color: LabelColor;
  readonly onPress: () => void;
}

export function VisibilityToggle({
  name,
  isVisible,
  color,
  onPress,
}: VisibilityToggleProps): ReactElement {
  return (
    <IconButton
      variant="plain"
      size={MIN_TOUCH_TARGET_SIZE}
      icon={isVisible ? "eye-outline" : "eye-off-outline"}
      accessibilityLabel={`${isVisible ? "Hide" : "Show"} ${name}`}
      color={color}
      onPress={onPress}
    />
  );
}
