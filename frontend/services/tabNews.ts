import type { Change } from './deviceStore/store';

type TabNews = { about: 'session' } | { about: 'records'; userId: string; changes: Change[] };

/** The other copies of the app that share this one's vault and stores. */
export interface OtherTabs {
  tell(news: TabNews): void;
  listen(listener: (news: TabNews) => void): void;
}
