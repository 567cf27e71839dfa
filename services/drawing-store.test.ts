import { getNetworkStateAsync } from "expo-network";

import { createFakeDirectory } from "@/dev/fakes/fake-remote-location";
import { createMemoryRemoteStores } from "@/dev/fakes/fake-services";
import { CLOUD_CONTAINER } from "@/dev/fakes/switchable-fakes";
import { FileStorage } from "@/modules/file-storage";
import {
  createDirectoryDrawingStore,
  createTemporaryDirectory,
} from "@/test/support/directory-drawing-store";
import { DRAWING_STORE_CONTRACT } from "@/test/support/drawing-store-contract";
import { createSimulatedDevice } from "@/test/support/simulated-device";

import { createCloudLocation, createFolderLocation } from "./device/device-remote-locations";
import type { DrawingStore } from "./drawing-store";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock("@/modules/file-storage", () => ({ FileStorage: {} }));

/** The directory on which the stand-in for the native module operates. */
let nativeDirectory: DrawingStore;

beforeEach(() => {
  nativeDirectory = createDirectoryDrawingStore(createTemporaryDirectory());
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  FileStorage.getCloudContainer = () => CLOUD_CONTAINER;
  FileStorage.listRemoteFiles = () => nativeDirectory.list();
  FileStorage.extractConflictVersions = jest.fn().mockResolvedValue(undefined);
  FileStorage.readRemoteFile = (_, path, offset, byteCount) =>
    nativeDirectory.read(path, { offset, byteCount });
  FileStorage.writeRemoteFile = (_, path, bytes) => nativeDirectory.write(path, bytes);
  FileStorage.deleteRemoteFile = (_, path) => nativeDirectory.delete(path);
});

const openCloudStore = () => createCloudLocation().openStore(CLOUD_CONTAINER);
const openFolderStore = () => createFolderLocation().openStore(createFakeDirectory("Sketchbook"));

describe.each<[string, () => DrawingStore | Promise<DrawingStore>]>([
  ["On Device", async () => (await createSimulatedDevice()).catalogs.device.files],
  ["working copy", async () => (await createSimulatedDevice()).catalogs.cloud.files],
  ["iCloud", openCloudStore],
  ["picked folder", openFolderStore],
  ["directory fake", () => nativeDirectory],
  ["memory fake", () => createMemoryRemoteStores()(CLOUD_CONTAINER)],
])("%s store", (_, openStore) => {
  test.each(DRAWING_STORE_CONTRACT)("$name", async ({ run, expected }) => {
    expect(await run(await openStore())).toEqual(expected);
  });
});

test("iCloud keeps locked files outside the container's Documents directory", async () => {
  await openCloudStore().write(".locked/Journal/Secret.filbert", new Uint8Array(1));

  expect(await nativeDirectory.list()).toMatchObject([
    { path: "Private/locked/Journal/Secret.filbert" },
  ]);
});

test("iCloud lists a placeholder under the name of its file", async () => {
  await nativeDirectory.write("Documents/.Sketch.filbert.icloud", new Uint8Array(1));

  expect(await openCloudStore().list()).toMatchObject([{ path: "Sketch.filbert" }]);
});

test("iCloud lists a file once if its metadata and its placeholder both report it", async () => {
  FileStorage.listRemoteFiles = async () => [
    { path: "Documents/Sketch.filbert", byteCount: 2, modifiedAtMs: 0 },
    { path: "Documents/.Sketch.filbert.icloud", byteCount: 1, modifiedAtMs: 0 },
  ];

  expect(await openCloudStore().list()).toMatchObject([{ path: "Sketch.filbert" }]);
});

test("listing a folder extracts the conflict versions of its drawings only", async () => {
  await nativeDirectory.write("Sketch.filbert", new Uint8Array(1));
  await nativeDirectory.write("Notes.txt", new Uint8Array(1));

  await openFolderStore().list();

  expect(FileStorage.extractConflictVersions).toHaveBeenCalledWith("Sketchbook", [
    "Sketch.filbert",
  ]);
});

test("a failed renewal leaves the directory as it is", async () => {
  FileStorage.renewDirectory = () => Promise.reject(new Error("bookmarkData failed"));

  const directory = await createFolderLocation().renewDirectory(createFakeDirectory("Sketchbook"));

  expect(directory).toBeNull();
});

test("the cloud is offline without a network connection", async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

  await expect(openCloudStore().list()).rejects.toMatchObject({ reason: "offline" });
});

test("a native permission error becomes a lost permission", async () => {
  FileStorage.listRemoteFiles = () => Promise.reject({ code: "ERR_PERMISSION_LOST" });

  await expect(openFolderStore().list()).rejects.toMatchObject({ reason: "permissionLost" });
});
