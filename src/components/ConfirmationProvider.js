import { createContext, useCallback, useContext, useState } from "react";

import { ConfirmationSheet } from "./ConfirmationSheet";

const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel })`, which shows the confirmation
 * sheet and resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

// The sheet is mounted above the navigator, so it outlives a screen that closes on confirmation.
export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(
    (content) => new Promise((resolve) => setRequest({ content, resolve, isVisible: true })),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest({ ...request, isVisible: false });
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationSheet
          {...request.content}
          isVisible={request.isVisible}
          onAnswer={handleAnswer}
        />
      )}
    </ConfirmationContext>
  );
}
