import { useEffect, useState } from 'react';
import { loadDrafts } from '@/services/editor/drafts';

/** Reads the device's drafts as the screen opens. */
export function useDraftsLoaded() {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => void loadDrafts().then(() => setLoaded(true)), []);
  return isLoaded;
}
