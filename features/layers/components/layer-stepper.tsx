import { memo, type ReactElement, useDeferredValue } from "react";

import type { Layer } from "@/engine/drawing/layer";
import { flattenLayers } from "@/engine/drawing/layer-tree";
import { selectActiveLayer } from "@/features/layers/services/layer-commands";
import { useDocument, useEditor, useEditorUi } from "@/store/editor-store";

import { LayersPanel } from "./layers-panel";
import { ThumbnailStepper } from "./thumbnail-stepper";

interface LayerStepsProps {
  readonly rootLayers: readonly Layer[];
  readonly activeLayer: Layer;
}

const LayerSteps = memo(function LayerSteps({
  rootLayers,
  activeLayer,
}: LayerStepsProps): ReactElement {
  const editor = useEditor();
  const togglePanel = useEditorUi((state) => state.togglePanel);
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
});

/** Steps through the layers that can be painted on. */
export function LayerStepper(): ReactElement {
  // Every stroke changes its layer. Deferring the render lets the next stroke interrupt it.
  const rootLayers = useDeferredValue(useDocument((state) => state.drawing.layers));
  const activeLayer = useDeferredValue(useDocument(selectActiveLayer));
  return <LayerSteps rootLayers={rootLayers} activeLayer={activeLayer} />;
}
