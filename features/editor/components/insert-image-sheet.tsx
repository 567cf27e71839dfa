import type { ReactElement } from "react";

import { insertImages } from "@/features/editor/services/insert-image";
import { ImportSourceSheet } from "@/features/import";
import { type PanelProps, useEditorScope } from "@/store/editor-store";

export function InsertImageSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();

  return (
    <ImportSourceSheet
      title="Insert Image"
      subtitle="It goes on a new layer"
      mimeTypes={["image/*"]}
      onPick={(files) => void insertImages(scope, files)}
      onClose={onClose}
    />
  );
}
