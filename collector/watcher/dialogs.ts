/** Keeps the page from opening dialogs and windows. Returns the function that lets it again. */
export function silenceDialogs(): () => void {
  const { alert, print, confirm, prompt, open } = window;
  window.alert = window.print = (): void => undefined;
  window.confirm = (): boolean => false;
  window.prompt = window.open = (): null => null;
  return () => {
    [window.alert, window.print, window.confirm, window.prompt, window.open] = [alert, print, confirm, prompt, open];
  };
}
