import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import licenses from "@/assets/licenses.json";
import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { PanelSheet } from "@/components/panel-sheet";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";

type PackageLicense = (typeof licenses)[number];

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);

  return (
    <>
      <Screen>
        <ScreenHeader title="Open-Source Licenses" />
        <View style={styles.column}>
          <FlashList
            data={licenses}
            keyExtractor={({ name }) => name}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            renderItem={({ item }) => (
              <ListRow
                label={item.name}
                valueText={item.license}
                hasChevron
                onPress={() => setOpenLicense(item)}
              />
            )}
          />
        </View>
      </Screen>
      {openLicense && (
        <PanelSheet
          title={openLicense.name}
          subtitle={openLicense.license}
          hasScrim
          onClose={() => setOpenLicense(null)}
        >
          <AppText variant="detailLabel" selectable>
            {openLicense.text}
          </AppText>
        </PanelSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
