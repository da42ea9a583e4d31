import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { Entrance } from "./Entrance";
import { IconButton } from "./IconButton";

/** The root of every screen. It keeps content clear of the status bar and any display cutout. */
export function Screen({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** The bar of a pushed screen: Back, `title`, and `children` as its actions. */
export function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center px-2 py-1.5">
      <IconButton label="Back" iconName="chevron-back" onPress={() => navigation.goBack()} />
      <AppText
        variant="codeSmall"
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center regular:text-body"
      >
        {title}
      </AppText>
      <View className="min-w-target flex-row">{children}</View>
    </View>
  );
}

/** A screen's scrolling content, which ends clear of the home indicator. */
export function ScreenBody({ children, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <Entrance>
        <View className="gap-section px-gutter pb-section" style={{ marginBottom: bottom }}>
          {children}
        </View>
      </Entrance>
    </ScrollView>
  );
}
