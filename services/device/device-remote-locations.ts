import { getNetworkStateAsync } from "expo-network";

import { concatenateBytes } from "@/engine/bytes";
import { FileStorage } from "@/modules/file-storage";
import {
  DrawingStoreError,
  type DrawingStore,
  type DrawingStoreErrorReason,
  type RemoteDirectory,
  type RemoteLocation,
} from "@/services/drawing-store";
import type { ByteRange, FileEntry } from "@/services/file-system";
import { DRAWING_EXTENSION } from "@/services/library/library-path";

/** The greatest length of a Java array. */
const WHOLE_FILE: ByteRange = { offset: 0, byteCount: 2 ** 31 - 1 };
/** Before iOS 17, a file that is not downloaded is listed as ".<name>.icloud". */
const PLACEHOLDER_NAME = /(^|\/)\.([^/]+)\.icloud$/;

const REASONS_BY_ERROR_CODE = new Map<unknown, DrawingStoreErrorReason>([
  ["ERR_PROVIDER_UNAVAILABLE", "offline"],
  ["ERR_PERMISSION_LOST", "permissionLost"],
  ["ERR_NOT_DOWNLOADED", "notDownloaded"],
]);

export function createFolderLocation(): RemoteLocation {
  return {
    appContainer: null,
    pickDirectory: () => FileStorage.pickDirectory(),
    renewDirectory,
    openStore: createNativeStore,
  };
}

/** iCloud Drive on iOS. On Android, the user picks a directory of an installed cloud provider. */
export function createCloudLocation(): RemoteLocation {
  const appContainer = FileStorage.getCloudContainer();

  return {
    appContainer,
    pickDirectory: () => FileStorage.pickDirectory(),
    renewDirectory,
    openStore(directory) {
      const nativeStore = createNativeStore(directory);
      return requireConnection(appContainer ? mapContainerPaths(nativeStore) : nativeStore);
    },
  };
}

/** After a failure the stale token stays in use, and the store reports any lost permission. */
function renewDirectory({ accessToken }: RemoteDirectory): Promise<RemoteDirectory | null> {
  return FileStorage.renewDirectory(accessToken).catch(() => null);
}

function createNativeStore({ accessToken }: RemoteDirectory): DrawingStore {
  const store: DrawingStore = {
    async list() {
      const files = await listFiles(accessToken);
      // A picked directory can also hold the files of other apps, which resolve their own conflicts.
      const paths = files
        .map(({ path }) => path)
        .filter((path) => path.endsWith(DRAWING_EXTENSION));
      await FileStorage.extractConflictVersions(accessToken, paths).catch(rethrowAsStoreError);
      return files;
    },
    read: (path, { offset, byteCount } = WHOLE_FILE) =>
      FileStorage.readRemoteFile(accessToken, path, offset, byteCount).catch(rethrowAsStoreError),
    async write(path, bytes, options) {
      // Most document providers have no append mode.
      const isAppend = options?.append && (await store.list()).some((file) => file.path === path);
      const content = isAppend ? concatenateBytes([await store.read(path), bytes]) : bytes;
      await FileStorage.writeRemoteFile(accessToken, path, content).catch(rethrowAsStoreError);
    },
    delete: (path) => FileStorage.deleteRemoteFile(accessToken, path).catch(rethrowAsStoreError),
  };
  return store;
}

/** iCloud can list a file twice, from its metadata and then from the disk. The last entry prevails. */
async function listFiles(accessToken: string): Promise<FileEntry[]> {
  const filesByPath = new Map<string, FileEntry>();
  for (const file of await FileStorage.listRemoteFiles(accessToken).catch(rethrowAsStoreError)) {
    const path = file.path.replace(PLACEHOLDER_NAME, "$1$2");
    filesByPath.set(path, { ...file, path });
  }
  return [...filesByPath.values()];
}

/** iCloud Drive shows only the container's Documents directory, so hidden paths stay outside it. */
function mapContainerPaths(store: DrawingStore): DrawingStore {
  const mapPath = (path: string): string =>
    path.startsWith(".") ? `Private/${path.slice(1)}` : `Documents/${path}`;
  const unmapPath = (path: string): string =>
    path.replace(/^Private\//, ".").replace(/^Documents\//, "");

  return {
    list: async () => (await store.list()).map((file) => ({ ...file, path: unmapPath(file.path) })),
    read: (path, range) => store.read(mapPath(path), range),
    write: (path, bytes, options) => store.write(mapPath(path), bytes, options),
    delete: (path) => store.delete(mapPath(path)),
  };
}

/** An offline provider still accepts writes, and would later resolve the conflicts by its own rules. */
function requireConnection(store: DrawingStore): DrawingStore {
  return {
    ...store,
    async list() {
      const { isConnected } = await getNetworkStateAsync();
      if (isConnected === false) throw new DrawingStoreError("offline", "isConnected is false");
      return store.list();
    },
  };
}

function rethrowAsStoreError(error: Error & { code?: string }): never {
  const reason = REASONS_BY_ERROR_CODE.get(error.code);
  throw reason ? new DrawingStoreError(reason, error.message, { cause: error }) : error;
}
