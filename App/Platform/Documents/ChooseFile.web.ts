/** Shows the browser's file chooser. Null if the user backs out. */
export function chooseFile(accept = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // Safari sends no event to an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    function finish(): void {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
