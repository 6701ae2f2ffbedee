const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();

/** Has the browser ask before the tab closes or reloads, until the returned function is called. */
export function guardLeaving() {
  window.addEventListener('beforeunload', askFirst);
  return () => window.removeEventListener('beforeunload', askFirst);
}
