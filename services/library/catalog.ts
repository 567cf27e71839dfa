import { dequal as isDeepEqual } from "dequal/lite";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DrawingSession } from "@/engine/file/drawing-session";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import type { FileEntry } from "@/services/file-system";
import type { Services } from "@/services/services";

import { getCollisionKey } from "./file-name";
import { encodeJson } from "./json-bytes";
import { readDrawingEntry, type DrawingEntry, type Stack } from "./library-entry";
import { findAvailablePath, parseStackMetadataPath, type DrawingPathParts } from "./library-path";
import { createLocalStore, type LocalStore } from "./local-store";
import { createMutex } from "./mutex";
import { listStacks } from "./stack-list";
import { createDefaultMetadata, readStackMetadata, type StackMetadata } from "./stack-metadata";
import type { StorageLocation } from "./storage-location";
import { createSummaryCache, type SummaryCache } from "./summary-cache";

/** A scan publishes after this many reads, so that the gallery fills in progressively. */
const PUBLISH_BATCH_FILE_COUNT = 24;

export interface CatalogState {
  readonly loadStatus: "loading" | "ready" | "failed";
  readonly drawings: readonly DrawingEntry[];
  readonly stacks: readonly Stack[];
}

export interface SharedSession {
  readonly session: DrawingSession;
  referenceCount: number;
}

/**
 * The index of one location's local files. Call every asynchronous method inside
 * `runExclusively`, which publishes the result to `stateStore`.
 */
export class Catalog {
  readonly location: StorageLocation;
  readonly files: LocalStore;
  readonly stateStore: StoreApi<CatalogState>;
  /** Keyed by path. Only its session may change, move or delete an open file. */
  readonly openSessions = new Map<string, SharedSession>();

  private readonly services: Services;
  private readonly summaryCache: SummaryCache;
  private readonly mutex = createMutex();
  private readonly entriesByPath = new Map<string, DrawingEntry>();
  private readonly stackMetadataByPath = new Map<string, StackMetadata>();
  private loadStatus: CatalogState["loadStatus"] = "loading";
  private hasUnpublishedChanges = false;
  private isSummaryCacheStale = false;

  constructor(services: Services, location: StorageLocation) {
    this.services = services;
    this.location = location;
    this.files = createLocalStore(services, location);
    this.summaryCache = createSummaryCache(services.fileSystem, location, "local");
    this.stateStore = createStore<CatalogState>(() => this.computeState());
  }

  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex(async () => {
      try {
        // An incomplete index could choose the path of an existing file for a new one.
        if (this.loadStatus !== "ready") await this.scanFiles();
        return await task();
      } finally {
        this.publishState();
      }
    });
  }

  /** Loads the index, or applies the changes made outside the app. It acquires the mutex itself. */
  refresh(): Promise<void> {
    return this.mutex(() => this.scanFiles().finally(() => this.publishState()));
  }

  /** Like `refresh`, but does nothing once the index is loaded. */
  async ensureLoaded(): Promise<void> {
    if (this.stateStore.getState().loadStatus !== "ready") await this.refresh();
  }

  listEntries(): DrawingEntry[] {
    return [...this.entriesByPath.values()];
  }

  findEntry(path: string): DrawingEntry | undefined {
    return this.entriesByPath.get(path);
  }

  listStacks(): Stack[] {
    return listStacks(this.location, this.listEntries(), this.stackMetadataByPath);
  }

  getStackMetadataByPath(): ReadonlyMap<string, StackMetadata> {
    return this.stackMetadataByPath;
  }

  /** Writes a new file, under a numbered name if `parts` is occupied. */
  async addDrawing(parts: DrawingPathParts, bytes: Uint8Array): Promise<DrawingEntry> {
    const occupiedFiles: { collisionKey: string }[] = this.listEntries();
    let path = findAvailablePath(parts, occupiedFiles);
    // A file browser may have added files since the last scan.
    while (await this.files.getInfo(path)) {
      occupiedFiles.push({ collisionKey: getCollisionKey(path) });
      path = findAvailablePath(parts, occupiedFiles);
    }
    return this.replaceDrawing(path, bytes);
  }

  async replaceDrawing(path: string, bytes: Uint8Array): Promise<DrawingEntry> {
    await this.files.replace(path, bytes);
    return this.reloadEntry(path);
  }

  /** Moves the file to `parts`, under a numbered name if another file occupies it. */
  moveDrawing(entry: DrawingEntry, parts: DrawingPathParts): Promise<DrawingEntry> {
    const otherEntries = this.listEntries().filter((other) => other.path !== entry.path);
    return this.moveDrawingToPath(entry, findAvailablePath(parts, otherEntries));
  }

  async moveDrawingToPath(entry: DrawingEntry, path: string): Promise<DrawingEntry> {
    if (path === entry.path) return entry;
    // On a case-insensitive volume, the destination of a change of case already exists.
    const source =
      getCollisionKey(path) === entry.collisionKey
        ? await this.moveDrawingToPath(entry, findAvailablePath(entry, this.listEntries()))
        : entry;
    await this.files.move(source.path, path);
    this.removeEntry(source.path);
    return this.reloadEntry(path);
  }

  async deleteDrawing(path: string): Promise<void> {
    await this.files.delete(path);
    this.removeEntry(path);
  }

  async reloadEntry(path: string): Promise<DrawingEntry> {
    const info = await this.files.getInfo(path);
    if (!info) throw new Error(`path "${path}" does not exist in location "${this.location}"`);
    const entry = await readDrawingEntry(this.files, this.location, { path, ...info });
    this.putEntry(entry);
    this.isSummaryCacheStale = true;
    return entry;
  }

  async writeStackMetadata(path: string, metadata: StackMetadata): Promise<void> {
    await this.files.replace(path, encodeJson(metadata));
    this.putStackMetadata(path, metadata);
  }

  async deleteStackMetadata(path: string): Promise<void> {
    await this.files.delete(path);
    this.removeStackMetadata(path);
  }

  private async scanFiles(): Promise<void> {
    try {
      const files = await this.files.list();
      this.removeMissingPaths(new Set(files.map((file) => file.path)));
      await this.indexStackMetadata(files);
      await this.indexChangedFiles(files.filter((file) => !this.isIndexed(file)));
      this.loadStatus = "ready";
    } catch (error) {
      this.loadStatus = "failed";
      throw error;
    }
  }

  private async indexStackMetadata(files: readonly FileEntry[]): Promise<void> {
    for (const { path } of files) {
      const directory = parseStackMetadataPath(path);
      if (!directory) continue;
      const metadata = await readStackMetadata(this.files, path);
      this.putStackMetadata(path, metadata ?? createDefaultMetadata(directory));
    }
  }

  private async indexChangedFiles(files: readonly FileEntry[]): Promise<void> {
    const { cachedEntries, uncachedFiles } = await this.summaryCache.findEntries(files);
    for (const entry of cachedEntries) this.putEntry(entry);
    if (uncachedFiles.length > 0) {
      uncachedFiles.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
      await this.services.scheduler.runJob(this.readFiles(uncachedFiles), {
        priority: "interactive",
      });
      this.isSummaryCacheStale = true;
    }
    if (this.isSummaryCacheStale) await this.summaryCache.saveEntries(this.listEntries());
    this.isSummaryCacheStale = false;
  }

  private *readFiles(files: readonly FileEntry[]): Job {
    for (const [index, file] of files.entries()) {
      if (index % PUBLISH_BATCH_FILE_COUNT === 0) this.publishState();
      this.putEntry(yield* awaitPromise(readDrawingEntry(this.files, this.location, file)));
    }
  }

  private isIndexed({ path, byteCount, modifiedAtMs }: FileEntry): boolean {
    const entry = this.entriesByPath.get(path);
    if (!entry || entry.problem === "unavailable") return false;
    return entry.byteCount === byteCount && entry.modifiedAtMs === modifiedAtMs;
  }

  private removeMissingPaths(existingPaths: ReadonlySet<string>): void {
    for (const path of this.entriesByPath.keys()) {
      if (!existingPaths.has(path)) this.removeEntry(path);
    }
    for (const path of this.stackMetadataByPath.keys()) {
      if (!existingPaths.has(path)) this.removeStackMetadata(path);
    }
  }

  private putEntry(entry: DrawingEntry): void {
    this.entriesByPath.set(entry.path, entry);
    this.hasUnpublishedChanges = true;
  }

  private removeEntry(path: string): void {
    this.entriesByPath.delete(path);
    this.hasUnpublishedChanges = true;
    this.isSummaryCacheStale = true;
  }

  private putStackMetadata(path: string, metadata: StackMetadata): void {
    if (isDeepEqual(this.stackMetadataByPath.get(path), metadata)) return;
    this.stackMetadataByPath.set(path, metadata);
    this.hasUnpublishedChanges = true;
  }

  private removeStackMetadata(path: string): void {
    if (this.stackMetadataByPath.delete(path)) this.hasUnpublishedChanges = true;
  }

  private computeState(): CatalogState {
    return { loadStatus: this.loadStatus, drawings: this.listEntries(), stacks: this.listStacks() };
  }

  private publishState(): void {
    const isStatusChanged = this.stateStore.getState().loadStatus !== this.loadStatus;
    if (!this.hasUnpublishedChanges && !isStatusChanged) return;
    this.hasUnpublishedChanges = false;
    this.stateStore.setState(this.computeState());
  }
}
