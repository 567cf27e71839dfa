import type { ReactElement } from "react";

import { StatusView } from "@/components/status-view";

export function TimelapseFailure(): ReactElement {
  return (
    <StatusView
      icon="alert-circle"
      title="This timelapse couldn’t be played"
      message="Your drawing is not affected. Close the timelapse and try again."
    />
  );
}
