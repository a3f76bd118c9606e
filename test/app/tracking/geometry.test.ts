import { interpolatePose, trimRoute } from '@/features/tracking/geometry';

const START = { lat: 24.7, lng: 46.7 };
const CORNER = { lat: 24.71, lng: 46.7 };
const END = { lat: 24.71, lng: 46.71 };

test('a corner that is still ahead stays in the route, however near', () => {
  const position = { lat: 24.7099, lng: 46.7 };

  expect(trimRoute([START, CORNER, END], position)).toEqual([position, CORNER, END]);
});

test('a passed corner leaves the route', () => {
  const position = { lat: 24.71, lng: 46.7001 };

  expect(trimRoute([START, START, CORNER, END], position)).toEqual([position, END]);
});

test('an empty route leaves only the position', () => {
  expect(trimRoute([], START)).toEqual([START]);
});

test('a turn across north takes the shorter way', () => {
  const pose = interpolatePose({ ...START, heading: 350 }, { ...START, heading: 10 }, 1 / 6);

  expect(pose.heading).toBe(0);
});
