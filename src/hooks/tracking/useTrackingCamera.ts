import { useState } from 'react';

/** The camera frames each new `routeKey` once, until the customer moves the map. */
export function useTrackingCamera(routeKey: string) {
  const [routeKeyAtPan, setRouteKeyAtPan] = useState<string | null>(null);
  const [fitCount, setFitCount] = useState(0);
  return {
    focusKey: `${routeKeyAtPan ?? routeKey} ${fitCount}`,
    releaseCamera: () => setRouteKeyAtPan(routeKeyAtPan ?? routeKey),
    fitRoute() {
      setRouteKeyAtPan(null);
      setFitCount(fitCount + 1);
    },
  };
}
