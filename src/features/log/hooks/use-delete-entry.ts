import { useDevice } from '@/lib/device';
import { useActions } from '@/store/store-hooks';

/** Returns a function that deletes an entry, with a haptic and an Undo toast. */
export function useDeleteEntry(): (entryId: string) => void {
  const { deleteEntry } = useActions();
  const { playHaptic } = useDevice();

  return entryId => {
    playHaptic('delete');
    deleteEntry(entryId);
  };
}
