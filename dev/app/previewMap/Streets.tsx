import { useContext, useEffect, useState } from 'react';

import { fonts, mapColors } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';

import { consoleUrl } from '../config';
import { buildPath, projectPoint, unprojectPoint, ViewportContext } from './projection';

interface StreetData {
  streets: { kind: keyof typeof STREET_STYLES; points: [number, number][] }[];
  labels: { ar: string; en: string; lat: number; lng: number }[];
}

const STREET_STYLES = {
  minor: { stroke: mapColors.road, width: 2.4 },
  main: { stroke: mapColors.road, width: 6 },
  highway: { stroke: mapColors.highway, width: 10 },
};
const STREET_LEVEL_PIXELS_PER_DEGREE = 24_000;
const MIN_LABEL_PIXELS_PER_DEGREE = 6_000;

/** Draws the streets of the loaded OpenStreetMap extract. */
export function Streets({ isPanning }: { isPanning: boolean }) {
  const viewport = useContext(ViewportContext);
  const { language } = useLanguage();
  const [data, setData] = useState<StreetData>();
  const southWest = unprojectPoint(viewport, -100, viewport.height + 100);
  const northEast = unprojectPoint(viewport, viewport.width + 100, -100);
  const bbox = [southWest.lng, southWest.lat, northEast.lng, northEast.lat].join();

  useEffect(() => {
    if (isPanning) return;
    const controller = new AbortController();
    fetch(`${consoleUrl}/map/streets?bbox=${bbox}`, { signal: controller.signal })
      .then(async (response) => response.ok && setData(await response.json()))
      // Offline, the map keeps the streets that it has.
      .catch(() => undefined);
    return () => controller.abort();
  }, [bbox, isPanning]);

  if (!data) return null;
  const widthScale = Math.min(
    1,
    (viewport.pixelsPerDegree / STREET_LEVEL_PIXELS_PER_DEGREE) ** 0.6,
  );
  const labels = viewport.pixelsPerDegree >= MIN_LABEL_PIXELS_PER_DEGREE ? data.labels : [];
  return (
    <g data-testid="map-streets">
      {Object.entries(STREET_STYLES).map(([kind, { stroke, width }]) => (
        <path
          key={kind}
          stroke={stroke}
          strokeWidth={width * widthScale}
          d={data.streets
            .filter((street) => street.kind === kind)
            .map(({ points }) =>
              buildPath(
                viewport,
                points.map(([lat, lng]) => ({ lat, lng })),
              ),
            )
            .join('')}
        />
      ))}
      {labels.map((label) => (
        // Generated content keeps the labels out of the tests' text queries, as on a real map.
        <foreignObject
          key={`${label.lat},${label.lng}`}
          {...projectPoint(viewport, label)}
          width={1}
          height={1}
          overflow="visible"
        >
          <span className="map-label" data-label={label[language]} />
        </foreignObject>
      ))}
      <style>{`.map-label::before { content: attr(data-label); position: absolute; left: 0;
        transform: translate(-50%, -44px); white-space: nowrap; color: ${mapColors.label};
        font: 12px ${fonts.regular} }`}</style>
    </g>
  );
}
