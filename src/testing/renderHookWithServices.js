import { useEffect } from "react";

import { renderWithServices } from "./renderWithServices";

function HookHost({ useHook, onResult }) {
  const value = useHook();
  useEffect(() => {
    onResult(value);
  });
  return null;
}

/** Like `renderWithServices`, for a hook. `result.current` is the hook's latest return value. */
export async function renderHookWithServices(useHook, options) {
  const result = { current: undefined };
  function setResult(value) {
    result.current = value;
  }
  const app = await renderWithServices(
    <HookHost useHook={useHook} onResult={setResult} />,
    options,
  );
  return { ...app, result };
}
