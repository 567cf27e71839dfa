import { type ReactElement, useState } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import { PanelSheet } from "@/components/panel-sheet";
import { isEffectLayer } from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { flattenLayers } from "@/engine/drawing/layer-tree";
import {
  addEffectAboveActive,
  addLayerAboveActive,
  selectActiveLayer,
} from "@/features/layers/services/layer-commands";
import { EFFECT_DESCRIPTIONS } from "@/features/layers/services/layer-labels";
import { type PanelProps, useDocument, useEditor } from "@/store/editor-store";

import { BackgroundColorSheet } from "./background-color-sheet";
import { BlendModeSheet } from "./blend-mode-sheet";
import { EffectSheet } from "./effects/effect-sheet";
import { LayerControls } from "./layer-controls";
import { LayerList } from "./layer-list";
import { LayerMenu } from "./layer-menu";

/** With more layers than fit in the half-height sheet, it opens tall. */
const MAX_HALF_SHEET_LAYER_COUNT = 3;

type PanelView = "list" | "addMenu" | "layerMenu" | "blendMode" | "background" | "effect";

export function LayersPanel({ onClose }: PanelProps): ReactElement {
  const editor = useEditor();
  const activeLayer = useDocument(selectActiveLayer);
  const [view, setView] = useState<PanelView>("list");
  const [opensTall] = useState(
    () => flattenLayers(editor.getDrawing().layers).length > MAX_HALF_SHEET_LAYER_COUNT,
  );
  const showList = (): void => setView("list");

  if (view === "blendMode") return <BlendModeSheet onClose={showList} />;
  if (view === "background") return <BackgroundColorSheet onClose={showList} />;
  if (view === "effect" && isEffectLayer(activeLayer))
    return <EffectSheet layer={activeLayer} onClose={showList} />;

  const effectActions = Object.values(DEFAULT_EFFECT_PARAMS).map((params): MenuAction => ({
    ...EFFECT_DESCRIPTIONS[params.kind],
    onPress() {
      addEffectAboveActive(editor, params);
      setView("effect");
    },
  }));

  function openActiveLayer(): void {
    const isEffectActive =
      isEffectLayer(activeLayer) && editor.getActiveLayerId() === activeLayer.id;
    setView(isEffectActive ? "effect" : "layerMenu");
  }

  return (
    <>
      <PanelSheet
        title="Layers"
        size={opensTall ? "tall" : "half"}
        onClose={onClose}
        headerAction={{ icon: "add", accessibilityLabel: "Add", onPress: () => setView("addMenu") }}
        footer={
          <LayerControls
            onPressBlendMode={() => setView("blendMode")}
            onPressOptions={() => setView("layerMenu")}
          />
        }
      >
        <LayerList
          onPressActive={openActiveLayer}
          onPressBackground={() => setView("background")}
        />
      </PanelSheet>
      <LayerMenu isOpen={view === "layerMenu"} onClose={showList} />
      {view === "addMenu" && (
        <ActionMenuSheet
          title="Add"
          actions={[
            {
              label: "New Layer",
              icon: "material:layers-plus",
              onPress: () => addLayerAboveActive(editor),
            },
            ...effectActions,
          ]}
          onClose={showList}
        />
      )}
    </>
  );
}
