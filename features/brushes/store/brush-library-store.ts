import { createStore, type StoreApi } from "zustand";

import type { Brush } from "@/engine/brush/brush";
import { findPresetBrush, listPresetBrushes } from "@/engine/brush/presets";
import {
  deleteBrushFile,
  deleteUnusedImages,
  readBrushFiles,
  type SavedBrush,
  writeBrushFile,
} from "@/features/brushes/services/brush-files";
import type { Services } from "@/services/services";
import { defineAppStore } from "@/store/define-store";
import { getNoticeStore } from "@/store/notice-store";

const CUSTOM_CATEGORY = "My Brushes";

export interface BrushLibrary {
  /** The presets, with the user's edits, followed by the user's own brushes. */
  readonly brushes: readonly Brush[];
  /** Adds `brush`, or replaces the one with its id. If the write fails, rejects and changes nothing. */
  readonly saveBrush: (brush: Brush) => Promise<void>;
  /** Deletes one of the user's brushes, or resets a preset. */
  readonly deleteBrush: (brushId: string) => Promise<void>;
}

export function createCustomBrush(template: Brush, id: string, name: string): Brush {
  return { ...template, id, name, category: CUSTOM_CATEGORY, custom: true };
}

function mergeBrushes(savedBrushes: ReadonlyMap<string, SavedBrush>): Brush[] {
  const presets = listPresetBrushes().map((preset) => savedBrushes.get(preset.id)?.brush ?? preset);
  const ownBrushes = [...savedBrushes.values()]
    .sort((first, second) => first.order - second.order)
    .map(({ brush }) => brush)
    .filter(({ id }) => !findPresetBrush(id));
  return [...presets, ...ownBrushes];
}

function createBrushLibraryStore(services: Services): StoreApi<BrushLibrary> {
  const { fileSystem } = services;
  const savedBrushes = new Map<string, SavedBrush>();
  const store = createStore<BrushLibrary>(() => ({
    brushes: listPresetBrushes(),
    saveBrush,
    deleteBrush,
  }));
  const initialLoad = loadBrushes();

  async function loadBrushes(): Promise<void> {
    try {
      for (const saved of await readBrushFiles(fileSystem)) savedBrushes.set(saved.brush.id, saved);
      if (savedBrushes.size > 0) store.setState({ brushes: mergeBrushes(savedBrushes) });
    } catch {
      getNoticeStore(services).getState().showNotice({
        title: "Your brushes couldn’t be loaded",
        message: "Reopen Filbert to try again.",
        isError: true,
      });
    }
  }

  async function publishChange(brushId: string, saved: SavedBrush | null): Promise<void> {
    const replaced = savedBrushes.get(brushId);
    if (saved) savedBrushes.set(brushId, saved);
    else savedBrushes.delete(brushId);
    const brushes = mergeBrushes(savedBrushes);
    store.setState({ brushes });
    // An image that stays behind only wastes space, so its deletion cannot fail the change.
    if (replaced)
      await Promise.allSettled([deleteUnusedImages(fileSystem, replaced.brush, brushes)]);
  }

  async function saveBrush(brush: Brush): Promise<void> {
    await initialLoad;
    const nextOrder = Math.max(0, ...[...savedBrushes.values()].map(({ order }) => order + 1));
    const saved = { brush, order: savedBrushes.get(brush.id)?.order ?? nextOrder };
    await writeBrushFile(fileSystem, saved);
    await publishChange(brush.id, saved);
  }

  async function deleteBrush(brushId: string): Promise<void> {
    await initialLoad;
    await deleteBrushFile(fileSystem, brushId);
    await publishChange(brushId, null);
  }

  return store;
}

export const { getStore: getBrushLibraryStore, useSelector: useBrushLibrary } =
  defineAppStore(createBrushLibraryStore);
