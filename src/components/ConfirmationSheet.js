import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./ui/AppText";
import { Button } from "./ui/Button";

export function ConfirmationSheet({ title, message, confirmLabel, isVisible, onAnswer }) {
  const { top, bottom } = useSafeAreaInsets();

  function handleCancel() {
    onAnswer(false);
  }

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={handleCancel}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: top }}>
        <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={handleCancel} />
        <View
          className="w-full max-w-column shrink self-center rounded-t-3xl bg-sheet"
          style={{ paddingBottom: bottom }}
          onAccessibilityEscape={handleCancel}
        >
          <ScrollView alwaysBounceVertical={false} className="grow-0">
            <View className="gap-3 px-gutter py-section">
              <AppText variant="heading" headingLevel={2}>
                {title}
              </AppText>
              <AppText tone="muted" className="mb-2">
                {message}
              </AppText>
              <Button label={confirmLabel} variant="destructive" onPress={() => onAnswer(true)} />
              <Button label="Cancel" variant="secondary" onPress={handleCancel} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
