import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/list-row";
import { useTheme } from "@/context/theme-context";
import { useAddSamples } from "@/features/gallery";
import { useShowNotice } from "@/store/notice-store";

export function AddSamplesRow(): ReactElement {
  const theme = useTheme();
  const showNotice = useShowNotice();
  const { isAdding, addSamples } = useAddSamples(() =>
    showNotice({
      title: "Added the samples to your gallery",
      action: { label: "View", onPress: () => router.navigate("/") },
    }),
  );

  return (
    <ListRow
      label="Add Sample Drawings"
      icon="images-outline"
      trailing={isAdding && <ActivityIndicator color={theme.labelMuted} />}
      isDisabled={isAdding}
      onPress={addSamples}
    />
  );
}
