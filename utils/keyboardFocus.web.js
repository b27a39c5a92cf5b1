/** Returns a function that gives the focus back to the element that has it now. */
export function captureFocus() {
  const element = document.activeElement;
  // A closing dialog traps the focus until it has left the document.
  return () => requestAnimationFrame(() => element.focus({ preventScroll: true }));
}

function isDisplayed(element) {
  return element.getClientRects().length > 0 && !element.closest('[aria-hidden=true]');
}

/** After a navigation that hid the focused control, moves the focus to the new screen's title. */
export function focusCurrentScreen() {
  requestAnimationFrame(() => {
    const { activeElement, body } = document;
    if (activeElement !== body && isDisplayed(activeElement)) return;
    const title = [...document.querySelectorAll('h1')].find(isDisplayed);
    title?.setAttribute('tabindex', '-1');
    title?.focus({ preventScroll: true });
  });
}
