import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/network';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
