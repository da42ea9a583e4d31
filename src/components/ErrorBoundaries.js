import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import { Notice } from "./ui/Notice";

function RenderFailureNotice({ resetErrorBoundary }) {
  return (
    <Notice
      tone="bad"
      title="This part couldn't be shown"
      detail="Your saved flights aren't affected."
      onRetry={resetErrorBoundary}
    />
  );
}

function ScreenFailure({ resetErrorBoundary }) {
  return (
    <View className="flex-1 justify-center bg-paper px-gutter">
      <RenderFailureNotice resetErrorBoundary={resetErrorBoundary} />
    </View>
  );
}

/** Confines a render error to one card. The card renders again when `resetKey` changes. */
export function CardErrorBoundary({ resetKey, children }) {
  return (
    <ErrorBoundary FallbackComponent={RenderFailureNotice} resetKeys={[resetKey]}>
      {children}
    </ErrorBoundary>
  );
}

export function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
