import type { ReactElement, ReactNode } from "react";

import { IconButton } from "./icon-button";
import { navigateBack } from "./navigate-back";
import { TitleBar } from "./title-bar";

interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly trailing?: ReactNode;
}

/** The title and back button of a pushed screen. */
export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  return (
    <TitleBar
      {...props}
      leading={<IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} />}
    />
  );
}
