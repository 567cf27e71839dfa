import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { usePurchase, type PurchaseFailure } from "@/features/purchase/store/purchase-store";

const DEFAULT_STATUS = { text: "Billed once through your app store.", isError: false };
const WAITING_STATUS = { text: "Waiting for the store. You can keep drawing.", isError: false };
const FAILURE_STATUSES: Record<PurchaseFailure, typeof DEFAULT_STATUS> = {
  cancelled: { text: "Cancelled. You weren’t charged.", isError: false },
  pending: { text: "Filbert unlocks as soon as your payment is approved.", isError: false },
  nothingToRestore: { text: "No purchase was found for this store account.", isError: false },
  unreachable: { text: "The store can’t be reached right now.", isError: true },
  refused: { text: "The store declined the request.", isError: true },
};

export function PurchaseActions(): ReactElement {
  const { pendingRequest, failure, sendRequest, clearFailure } = usePurchase((state) => state);
  const progressStatus = pendingRequest ? WAITING_STATUS : DEFAULT_STATUS;
  const { text, isError } = failure ? FAILURE_STATUSES[failure.reason] : progressStatus;
  const primaryRequest = failure && isError ? failure.request : "purchase";

  useEffect(() => clearFailure, [clearFailure]);

  return (
    <>
      <View role="status" aria-live="polite" style={styles.status}>
        {isError && <Icon name="alert-circle" size={16} color="labelDestructive" />}
        <AppText
          variant={isError ? "valueLabel" : "detailLabel"}
          color={isError ? "labelDestructive" : "labelMuted"}
          align="center"
          style={styles.statusText}
        >
          {text}
        </AppText>
      </View>
      <Button
        label={isError ? "Try Again" : "Unlock Filbert"}
        isBusy={pendingRequest === "purchase"}
        onPress={() => void sendRequest(primaryRequest)}
      />
      <Button
        label="Restore Purchase"
        variant="plain"
        size="small"
        isBusy={pendingRequest === "restore"}
        onPress={() => void sendRequest("restore")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  statusText: { flexShrink: 1 },
});
