import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/signOut';

export function useSignOut() {
  const dispatch = useAppDispatch();
  return () => void dispatch(signOut());
}
