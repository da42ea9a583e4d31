import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../components/ui/AppText";
import { Icon } from "../components/ui/Icon";
import { MyFlightsScreen } from "../screens/MyFlightsScreen";
import { SettingsScreen } from "../screens/SettingsScreen";

const TAB_BAR_HEIGHT = 62;
const TAB_BAR_TOP_PADDING = 4;
const MAX_LABEL_SCALE = 1.2;

const Tab = createBottomTabNavigator();

function getTabTone(isFocused) {
  return isFocused ? "bronze" : "muted";
}

function createTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} tone={getTabTone(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="label" tone={getTabTone(focused)} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + bottom,
    paddingTop: TAB_BAR_TOP_PADDING,
    elevation: 0,
  };

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: "below-icon", tabBarStyle }}
    >
      <Tab.Screen
        name="MyFlights"
        component={MyFlightsScreen}
        options={createTabOptions("My Flights", "airplane")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Settings", "options")}
      />
    </Tab.Navigator>
  );
}
