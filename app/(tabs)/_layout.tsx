import Tabs from "expo-router/js-tabs";
import type { ReactElement } from "react";

export default function TabsLayout(): ReactElement {
  // Each screen renders its own FloatingTabBar.
  return <Tabs screenOptions={{ headerShown: false }} tabBar={() => null} />;
}
