import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigate-back";
import { Screen } from "@/components/screen";
import { TextField } from "@/components/text-field";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useAllCatalogs, useAccessCheck } from "@/features/gallery/hooks/use-library";
import { createNameMatcher, sortDrawings } from "@/features/gallery/services/gallery-query";

import { GalleryStatus } from "./gallery-status";
import { LibraryGrid } from "./library-grid";

/** Searches every location and stack by name. An empty query lists the most recent drawings. */
export function SearchScreen(): ReactElement {
  const { drawings, stacks } = useAllCatalogs();
  const isAccessible = useAccessCheck();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const isMatch = createNameMatcher(query);
  const searchableDrawings = useMemo(
    () =>
      sortDrawings(
        drawings.filter((entry) => !entry.isDeleted && isAccessible(entry)),
        "modified",
      ),
    [drawings, isAccessible],
  );

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} />
        <TextField
          label="Search by name"
          placeholder="Drawings and stacks"
          layout="inline"
          icon="search"
          value={text}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setText}
          style={styles.field}
        />
      </View>
      <LibraryGrid
        stacks={query === "" ? [] : stacks.filter((stack) => isMatch(stack.stackName))}
        drawings={searchableDrawings.filter((entry) => isMatch(entry.name))}
        emptyState={
          <GalleryStatus
            icon="search"
            title="No drawings found"
            message="Try another name. Drawings in locked stacks appear only after you unlock them."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  field: { flex: 1 },
});
