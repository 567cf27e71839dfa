import type { DrawingStore } from "@/services/drawing-store";

interface ContractCase {
  readonly name: string;
  /** Receives an empty store. It uses no outer variable, so that Playwright can run it in a page. */
  readonly run: (store: DrawingStore) => Promise<unknown>;
  readonly expected: unknown;
}

export const DRAWING_STORE_CONTRACT: readonly ContractCase[] = [
  { name: "an empty store lists nothing", run: (store) => store.list(), expected: [] },
  {
    name: "a write replaces longer content",
    run: async (store) => {
      await store.write("Sketch.filbert", Uint8Array.of(1, 2, 3));
      await store.write("Sketch.filbert", Uint8Array.of(4));
      return Array.from(await store.read("Sketch.filbert"));
    },
    expected: [4],
  },
  {
    name: "an append creates or extends the file",
    run: async (store) => {
      await store.write("Sketch.filbert", Uint8Array.of(1), { append: true });
      await store.write("Sketch.filbert", Uint8Array.of(2), { append: true });
      return Array.from(await store.read("Sketch.filbert"));
    },
    expected: [1, 2],
  },
  {
    name: "a ranged read is clamped to the file",
    run: async (store) => {
      await store.write("Sketch.filbert", Uint8Array.of(1, 2, 3));
      return Array.from(await store.read("Sketch.filbert", { offset: 1, byteCount: 9 }));
    },
    expected: [2, 3],
  },
  {
    name: "a listing has nested, hidden and non-ASCII paths with their sizes",
    run: async (store) => {
      await store.write(".locked/Journal/Secret.filbert", new Uint8Array(2));
      await store.write("Café/100% 🎨.filbert", new Uint8Array(0));
      return (await store.list()).map((file) => file.path + ":" + file.byteCount).sort();
    },
    expected: [".locked/Journal/Secret.filbert:2", "Café/100% 🎨.filbert:0"],
  },
  {
    name: "deleting is idempotent",
    run: async (store) => {
      await store.write("Sketch.filbert", Uint8Array.of(1));
      await store.delete("Sketch.filbert");
      await store.delete("Sketch.filbert");
      return store.list();
    },
    expected: [],
  },
  {
    name: "reading a missing file rejects",
    run: (store) => store.read("Missing.filbert").catch(() => "rejected"),
    expected: "rejected",
  },
];
