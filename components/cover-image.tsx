import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

interface CoverImageProps {
  /** The module id of a bundled image. */
  readonly source: number;
}

/** A decorative image that is cropped to fill its parent. */
export function CoverImage({ source }: CoverImageProps): ReactElement {
  return <Image aria-hidden source={source} contentFit="cover" style={StyleSheet.absoluteFill} />;
}
