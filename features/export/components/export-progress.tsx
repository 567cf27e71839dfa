import { type ReactElement, useEffect } from "react";

import { useServices } from "@/context/services-context";
import { deleteInterruptedCopy } from "@/features/export/services/save-to-directory";
import { useExportQueue } from "@/features/export/store/export-queue-store";

import { TaskCard } from "./task-card";

/** Shows the queue on every screen while the Export sheet is closed. The root layout renders it once. */
export function ExportProgress(): ReactElement {
  const services = useServices();
  const { tasks, isSheetOpen } = useExportQueue((state) => state);
  useEffect(() => void deleteInterruptedCopy(services), [services]);

  return (
    <>{!isSheetOpen && tasks.map((task) => <TaskCard key={task.id} task={task} isFloating />)}</>
  );
}
