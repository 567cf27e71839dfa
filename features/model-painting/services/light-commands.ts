import { type Light, LIGHT_PRESETS, MAX_LIGHT_COUNT } from "@/engine/drawing/model/model";
import type { Editor } from "@/engine/tools/editor";
import { getModelViewStore } from "@/features/model-painting/store/model-view-store";
import type { EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

export function selectLight(editor: Editor, selectedLightIndex: number): void {
  getModelViewStore(editor).setState({ selectedLightIndex });
}

export function previewLights(editor: Editor, lights: readonly Light[]): void {
  const drawing = editor.getDrawing();
  editor.setPreviewDrawing({ ...drawing, model: drawing.model && { ...drawing.model, lights } });
}

export function commitLights(editor: Editor, lights: readonly Light[], title: string): void {
  const { model } = editor.getDrawing();
  editor.commitOperation(
    { kind: "updateDrawing", changes: { model: model && { ...model, lights } } },
    { category: "canvas", title, detail: "Lights" },
  );
}

export function addLight({ editor, services }: EditorScope, lights: readonly Light[]): void {
  const preset = LIGHT_PRESETS.find(({ name }) => !lights.some((light) => light.name === name));
  if (!preset || lights.length >= MAX_LIGHT_COUNT) {
    return getNoticeStore(services).getState().showNotice({ title: "Up to four lights." });
  }
  commitLights(editor, [...lights, preset], "Add light");
  selectLight(editor, lights.length);
}
