import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import type { LayerId } from "@/engine/drawing/layer";
import { addPaintLayer } from "@/engine/drawing/layer-edits/content-edits";
import type { Operation } from "@/engine/drawing/operation";
import { listEditablePaintLayers } from "@/engine/drawing/selection-queries";
import { moveSelectionToLayer } from "@/engine/tools/selection/selection-commands";
import { LayerThumbnail } from "@/features/layers";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";
import { useDocument } from "@/store/editor-store";

interface MoveToLayerSheetProps {
  readonly onBack: () => void;
  readonly onClose: () => void;
}

export function MoveToLayerSheet({ onBack, onClose }: MoveToLayerSheetProps): ReactElement {
  const model = useSelectionModel();
  const selection = useSelectionState((state) => state.selection);
  const layers = listEditablePaintLayers(useDocument((state) => state.drawing.layers)).reverse();

  function moveToLayer(layerId: LayerId, layerOperations?: readonly Operation[]): void {
    moveSelectionToLayer(model, layerId, layerOperations);
    model.editor.setActiveLayer(layerId);
    onClose();
  }

  function moveToNewLayer(): void {
    const { operations, activeLayerId } = addPaintLayer(
      model.editor.getDrawing(),
      model.editor.getActiveLayerId(),
    );
    if (activeLayerId !== undefined) moveToLayer(activeLayerId, operations);
  }

  return (
    <PanelSheet title="Move to Layer" onBack={onBack} onClose={onClose}>
      <ListSection variant="outlined">
        <ListRow label="New Layer" icon="material:layers-plus" onPress={moveToNewLayer} />
        {layers.map((layer) => (
          <ListRow
            key={layer.id}
            label={layer.name}
            icon="layers-outline"
            trailing={<LayerThumbnail layer={layer} size={32} />}
            isDisabled={selection.every(({ layerId }) => layerId === layer.id)}
            onPress={() => moveToLayer(layer.id)}
          />
        ))}
      </ListSection>
    </PanelSheet>
  );
}
