import type { OtherTabs } from './tabNews';

const channel = new BroadcastChannel('account');

export const otherTabs: OtherTabs = {
  tell: (news) => channel.postMessage(news),
  listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
};
