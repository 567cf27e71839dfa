import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

// expo-router's testing library installs Reanimated's mock, with which the bottom sheet throws.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// The test renderer computes no layout, and FlashList renders no items without one.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 54 }),
}));

configure({ asyncUtilTimeout: 3000 });

// Tiles are rasterized on the CPU here, and a pixel ratio of 1 needs a third as many.
const windowSize = { ...Dimensions.get("window"), scale: 1 };
Dimensions.set({ window: windowSize, screen: windowSize });
