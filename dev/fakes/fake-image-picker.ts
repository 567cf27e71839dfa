import type { ImagePicker, PickedImage } from "@/services/image-picker";

export interface FakeImagePicker extends ImagePicker {
  /** Sets the image that the simulated user picks. Until then, the user cancels. */
  setPickedImage(image: PickedImage): void;
}

export function createFakeImagePicker(): FakeImagePicker {
  let pickedImage: PickedImage | null = null;

  return {
    pickImage: () => Promise.resolve(pickedImage),
    setPickedImage(image) {
      pickedImage = image;
    },
  };
}
