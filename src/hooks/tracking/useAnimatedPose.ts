import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { calculateDistanceMeters } from '@/features/map/coordinates';
import { interpolatePose, type Pose } from '@/features/tracking/geometry';

/** Drivers send a position every 2 s, so one move ends as the next begins. */
const DURATION_MS = 2_000;
const FRAME_MS = 40;
/** A longer move follows a gap in the positions, and would cut across the streets. */
const MAX_ANIMATED_METERS = 500;

/** Returns a pose that moves to `target` frame by frame. */
export function useAnimatedPose(target: Pose): Pose {
  const [pose, setPose] = useState(target);
  const isMotionReduced = useReducedMotion();
  const getPose = useEffectEvent(() => pose);
  const { lat, lng, heading } = target;

  useEffect(() => {
    const from = getPose();
    const to = { lat, lng, heading };
    const meters = calculateDistanceMeters(from, to);
    if (meters === 0 && from.heading === heading) return;

    const frameCount = isMotionReduced || meters > MAX_ANIMATED_METERS ? 1 : DURATION_MS / FRAME_MS;
    let frameIndex = 0;
    const timer = setInterval(() => {
      frameIndex += 1;
      setPose(frameIndex < frameCount ? interpolatePose(from, to, frameIndex / frameCount) : to);
      if (frameIndex === frameCount) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, isMotionReduced]);

  return pose;
}
