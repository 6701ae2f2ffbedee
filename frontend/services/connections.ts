import type { Provider } from '@smart-trainer/core/account/uploads';
import { useRecords } from '@/stores/records';
import { api } from './api';
import { RETURN_TO, visitApprovalPage } from './approvalPage';
import { applyStanding, syncNow } from './records';

/** The outcome comes back to Account, as the route's `provider` and `outcome`. */
export async function connect(provider: Provider) {
  const start = `/connections/${provider}/start`;
  const { data } = await api.post<{ url: string }>(start, { returnTo: RETURN_TO });
  await visitApprovalPage(data.url);
  await syncNow();
}

export async function disconnect(provider: Provider) {
  await api.delete(`/connections/${provider}`);
  const { connections } = useRecords.getState().standing;
  await applyStanding({ connections: { ...connections, [provider]: 'disconnected' } });
  await syncNow();
}
