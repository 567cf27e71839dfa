import type { MenuAction } from "@/components/action-menu-sheet";
import type { Drawing } from "@/engine/drawing/drawing";
import type { MaskLayer, PaintLayer } from "@/engine/drawing/layer";
import { clearLayer, deleteMask } from "@/engine/drawing/layer-edits/content-edits";
import {
  type LayerEdit,
  type LayerLocation,
  updateLayer,
} from "@/engine/drawing/layer-edits/layer-edit";
import { mergeDown } from "@/engine/drawing/layer-edits/merge-down";
import {
  groupLayers,
  isNeutralGroup,
  moveLayer,
  ungroupLayers,
} from "@/engine/drawing/layer-edits/structure-edits";
import { isLayerLocked } from "@/engine/drawing/paint-target";

export interface EditProposal {
  readonly edit: LayerEdit | null;
  /** If present, the user must confirm `edit`. */
  readonly question?: {
    readonly title: string;
    readonly message: string;
    readonly confirmLabel: string;
  };
}

export interface LayerMenuAction extends Omit<MenuAction, "onPress"> {
  proposeEdit(): EditProposal;
}

function proposeMerge(drawing: Drawing, { layer, siblings, index }: LayerLocation): EditProposal {
  const edit = mergeDown(drawing, layer.id);
  if (edit) return { edit };
  return {
    edit: groupLayers(drawing, layer.id, siblings[index - 1].id),
    question: {
      title: "Merging would change the picture",
      message:
        "These layers have settings that one layer can’t keep. A group holds them together and looks the same.",
      confirmLabel: "Group Instead",
    },
  };
}

function listStructureActions(
  drawing: Drawing,
  location: LayerLocation,
  isLocked: boolean,
): LayerMenuAction[] {
  const { layer, siblings, parentId, index } = location;
  const proposeMove = (targetIndex: number): EditProposal => ({
    edit: moveLayer(drawing, layer.id, { parentId, index: targetIndex }),
  });
  const actions: LayerMenuAction[] = [
    {
      label: "Move Up",
      icon: "arrow-up",
      isDisabled: index === siblings.length - 1,
      proposeEdit: () => proposeMove(index + 2),
    },
    {
      label: "Move Down",
      icon: "arrow-down",
      isDisabled: index === 0,
      proposeEdit: () => proposeMove(index - 1),
    },
    {
      label: "Merge Down",
      icon: "material:arrow-collapse-down",
      isDisabled: index === 0 || isLocked || siblings[index - 1].locked,
      proposeEdit: () => proposeMerge(drawing, location),
    },
  ];
  if (layer.kind !== "group") return actions;

  const question = {
    title: "Ungroup these layers?",
    message: "The group’s own settings will be removed, so the picture may change.",
    confirmLabel: "Ungroup",
  };
  const proposeEdit = (): EditProposal => ({
    edit: ungroupLayers(drawing, layer.id),
    question: isNeutralGroup(drawing, layer) ? undefined : question,
  });
  return [
    ...actions,
    { label: "Ungroup", icon: "folder-open-outline", isDisabled: isLocked, proposeEdit },
  ];
}

function listPaintActions(
  drawing: Drawing,
  { id, alphaLocked, elements }: PaintLayer,
  isLocked: boolean,
): LayerMenuAction[] {
  return [
    {
      label: alphaLocked ? "Turn Off Alpha Lock" : "Alpha Lock",
      icon: "material:checkerboard",
      proposeEdit: () => ({
        edit: updateLayer(
          id,
          { alphaLocked: !alphaLocked },
          alphaLocked ? "Turn off alpha lock" : "Alpha lock",
        ),
      }),
    },
    {
      label: "Clear",
      icon: "material:broom",
      isDestructive: true,
      isDisabled: isLocked || elements.length === 0,
      proposeEdit: () => ({ edit: clearLayer(drawing, id) }),
    },
  ];
}

export function listLayerActions(drawing: Drawing, location: LayerLocation): LayerMenuAction[] {
  const { layer } = location;
  const isLocked = isLayerLocked(drawing, layer.id);
  const lockLabel = layer.locked ? "Unlock" : "Lock";
  return [
    {
      label: lockLabel,
      icon: layer.locked ? "lock-open-outline" : "lock-closed-outline",
      proposeEdit: () => ({
        edit: updateLayer(layer.id, { locked: !layer.locked }, `${lockLabel} layer`),
      }),
    },
    ...listStructureActions(drawing, location, isLocked),
    ...(layer.kind === "paint" ? listPaintActions(drawing, layer, isLocked) : []),
  ];
}

export function listMaskActions(
  drawing: Drawing,
  { layer }: LayerLocation,
  { id, inverted, enabled, elements }: MaskLayer,
): LayerMenuAction[] {
  const isLocked = isLayerLocked(drawing, layer.id);
  return [
    {
      label: "Invert Mask",
      icon: "material:invert-colors",
      proposeEdit: () => ({ edit: updateLayer(id, { inverted: !inverted }, "Invert mask") }),
    },
    {
      label: enabled ? "Turn Off Mask" : "Turn On Mask",
      icon: enabled ? "eye-off-outline" : "eye-outline",
      proposeEdit: () => ({
        edit: updateLayer(id, { enabled: !enabled }, enabled ? "Turn off mask" : "Turn on mask"),
      }),
    },
    {
      label: "Clear Mask",
      icon: "material:broom",
      isDisabled: isLocked || elements.length === 0,
      proposeEdit: () => ({ edit: clearLayer(drawing, id) }),
    },
    {
      label: "Delete Mask",
      icon: "trash-outline",
      isDestructive: true,
      isDisabled: isLocked,
      proposeEdit: () => ({ edit: deleteMask(layer.id) }),
    },
  ];
}
