import { type ComponentType, createContext, use } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { IconName } from "@/constants/icon-name";
import type { DocumentState, Editor } from "@/engine/tools/editor";
import type { StrokeSource } from "@/engine/tools/stroke-gesture";
import type { Tool } from "@/engine/tools/tool";
import type { Services } from "@/services/services";

export interface PanelProps {
  readonly onClose: () => void;
}

/** How a feature adds a tool to the editor. */
export interface ToolDefinition {
  readonly label: string;
  readonly icon: IconName;
  /** Called for each gesture, so state that outlives a gesture belongs in a store. */
  createTool(scope: EditorScope): Tool;
  /** Defined by a tool that draws strokes, so that they can be projected onto a model. */
  getStrokeSource?(scope: EditorScope): StrokeSource;
  /** If true, a long press on the canvas opens the Quick Menu instead of continuing the gesture. */
  readonly allowsQuickMenu?: boolean;
  /** Shown in the row above the toolbar. Each child should have `flex: 1`. */
  readonly Controls?: ComponentType;
  /** Opens when the tool's button is pressed while the tool is selected. */
  readonly SettingsPanel?: ComponentType<PanelProps>;
  /** Covers the canvas, under the controls, and must let through the touches it does not use. */
  readonly Overlay?: ComponentType;
  /** Replaces the header and the bottom controls. It leaves with `exitMode`. */
  readonly ModeControls?: ComponentType;
}

/** A command that the Quick Menu, a keyboard shortcut or a controller button can run. */
export interface EditorAction {
  /** Stored in the user's bindings, so it must never change. */
  readonly id: string;
  readonly label: string;
  readonly icon: IconName;
  readonly section: "Tools" | "Canvas" | "Editing" | "Studios";
  run(scope: EditorScope): void;
}

export interface EditorUiState {
  readonly tool: ToolDefinition;
  /** The last selected tool that has no `ModeControls`. */
  readonly paintTool: ToolDefinition;
  readonly Panel: ComponentType<PanelProps> | null;
  selectTool(tool: ToolDefinition): void;
  exitMode(): void;
  /** Opens `Panel` in place of the open one, or closes it if it is open. */
  togglePanel(Panel: ComponentType<PanelProps>): void;
  closePanel(): void;
}

/** Everything that belongs to one open drawing. Its identity is stable, so it can key a feature's store. */
export interface EditorScope {
  readonly services: Services;
  readonly editor: Editor;
  readonly uiStore: StoreApi<EditorUiState>;
  readonly actions: readonly EditorAction[];
  readonly drawingName: string;
}

export function createEditorUiStore(initialTool: ToolDefinition): StoreApi<EditorUiState> {
  return createStore<EditorUiState>((setState) => ({
    tool: initialTool,
    paintTool: initialTool,
    Panel: null,
    selectTool: (tool) =>
      setState((state) => ({
        tool,
        paintTool: tool.ModeControls ? state.paintTool : tool,
        Panel: tool.ModeControls || state.Panel === state.tool.SettingsPanel ? null : state.Panel,
      })),
    exitMode: () => setState((state) => ({ tool: state.paintTool })),
    togglePanel: (Panel) => setState((state) => ({ Panel: state.Panel === Panel ? null : Panel })),
    closePanel: () => setState({ Panel: null }),
  }));
}

export const EditorScopeContext = createContext<EditorScope | null>(null);

export function useEditorScope(): EditorScope {
  const scope = use(EditorScopeContext);
  if (!scope) throw new Error("useEditorScope was called outside EditorScopeContext");
  return scope;
}

export function useEditor(): Editor {
  return useEditorScope().editor;
}

export function useDocument<Selection>(selector: (state: DocumentState) => Selection): Selection {
  return useStore(useEditor().documentStore, selector);
}

export function useEditorUi<Selection>(selector: (state: EditorUiState) => Selection): Selection {
  return useStore(useEditorScope().uiStore, selector);
}

export function useHasPanel(): boolean {
  return useEditorUi((state) => state.Panel !== null);
}
