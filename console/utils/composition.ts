// Safari ends the composition before the key that confirms it, which then shows only by this code.
const IME_KEY_CODE = 229;

/** Keys that pick, confirm or drop a conversion in Japanese input belong to the input method, and reach no control. */
export function ignoreKeysWhileComposing(): void {
  addEventListener(
    'keydown',
    (event) => {
      if (!event.isComposing && event.keyCode !== IME_KEY_CODE) return;
      event.stopPropagation();
      // Or else the browser itself would submit the form, or close the dialog.
      if (event.key === 'Enter' || event.key === 'Escape') event.preventDefault();
    },
    { capture: true },
  );
}
