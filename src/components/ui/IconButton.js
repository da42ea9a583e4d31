import { clsx } from "clsx";
import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";

export function IconButton({
  label,
  iconName,
  tone = "ink",
  isBusy,
  className,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      className={clsx(
        "size-target items-center justify-center rounded-full active:opacity-60",
        pressableProps.disabled && "opacity-40",
        className,
      )}
      {...pressableProps}
    >
      {isBusy ? <Spinner tone={tone} /> : <Icon name={iconName} tone={tone} />}
    </Pressable>
  );
}
