import { Notice } from '@/components/ui';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';

/** Above the button of a sheet or dialog: the offline reason, or else the last write's error. */
export function WriteNotice({ errorMessage }: { errorMessage?: string | null }) {
  const offlineReason = useDisabledReason();
  if (offlineReason) return <Notice tone="neutral" message={offlineReason} />;
  return errorMessage ? <Notice message={errorMessage} /> : null;
}
