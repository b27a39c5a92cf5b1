// iOS and Android move the screen reader's focus by themselves.

export function captureFocus() {
  return () => {};
}

export function focusCurrentScreen() {}
