import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { MediaState } from '@/lib/media/types';

/** Subscribes to one value of the media state. `selector` must return a stable reference. */
export function useMediaState<Value>(selector: (state: MediaState) => Value): Value {
  return useStore(useServices().media.store, selector);
}
