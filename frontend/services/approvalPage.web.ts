export const RETURN_TO = 'web';

/** Leaves the app in this tab, since a pop-up that follows a network call may be blocked. */
export async function visitApprovalPage(url: string) {
  window.location.assign(url);
}
