import "./theme.css";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmationProvider } from "./components/ConfirmationProvider";
import { FONT_ASSETS } from "./fonts";
import { RootNavigator } from "./navigation/RootNavigator";

SplashScreen.preventAutoHideAsync();

export function AppShell() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the app opens with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-paper">
          <View role="main" className="w-full max-w-column flex-1 self-center">
            <ConfirmationProvider>{isReady && <RootNavigator />}</ConfirmationProvider>
          </View>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
