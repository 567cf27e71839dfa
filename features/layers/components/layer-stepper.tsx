import type { ReactElement } from "react";

import { flattenLayers } from "@/engine/drawing/layer-tree";
import { selectActiveLayer } from "@/features/layers/services/layer-commands";
import { useDocument, useEditor, useEditorUi } from "@/store/editor-store";

import { LayersPanel } from "./layers-panel";
import { ThumbnailStepper } from "./thumbnail-stepper";

/** Steps through the layers that can be painted on. */
export function LayerStepper(): ReactElement {
  const editor = useEditor();
  const togglePanel = useEditorUi((state) => state.togglePanel);
  const activeLayer = useDocument(selectActiveLayer);
  const rootLayers = useDocument((state) => state.drawing.layers);
  const layers = flattenLayers(rootLayers).filter(
    (layer) => layer.kind === "paint" || layer === activeLayer,
  );

  return (
    <ThumbnailStepper
      accessibilityLabel="Current layer"
      layers={layers}
      selectedIndex={layers.indexOf(activeLayer)}
      onSelect={(index) => editor.setActiveLayer(layers[index].id)}
      onPress={() => togglePanel(LayersPanel)}
    />
  );
}
