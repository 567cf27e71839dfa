import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

export interface PickedImage {
  readonly name: string | null;
  readonly bytes: Uint8Array;
}

export interface ImagePicker {
  /** Opens the system photo picker, which needs no permission. Resolves with null if cancelled. */
  pickImage(): Promise<PickedImage | null>;
}

export function createImagePicker(readUri: (uri: string) => Promise<Uint8Array>): ImagePicker {
  return {
    async pickImage() {
      const result = await launchImageLibraryAsync({
        mediaTypes: "images",
        // Makes iOS convert HEIC, which Skia cannot decode.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      if (result.canceled) return null;
      const [{ fileName, uri }] = result.assets;
      return { name: fileName ?? null, bytes: await readUri(uri) };
    },
  };
}
