import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import { AboutSection } from "../components/settings/AboutSection";
import { AlertSettings } from "../components/settings/AlertSettings";
import { DataSettings } from "../components/settings/DataSettings";
import { DisplaySettings } from "../components/settings/DisplaySettings";
import { TrackRecordSection } from "../components/settings/TrackRecordSection";
import { StorageNotice } from "../components/SyncNotices";
import { TabHeader } from "../components/TabHeader";
import { AppText } from "../components/ui/AppText";
import { Screen, ScreenBody } from "../components/ui/Screen";

export function SettingsScreen() {
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScreenBody ref={scrollViewRef}>
        <TabHeader>
          <AppText variant="title" headingLevel={1}>
            Settings
          </AppText>
        </TabHeader>
        <StorageNotice />
        <AlertSettings />
        <DisplaySettings />
        <DataSettings />
        <AboutSection />
        <TrackRecordSection />
      </ScreenBody>
    </Screen>
  );
}
