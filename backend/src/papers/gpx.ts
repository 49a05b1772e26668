import type { ApprovedRoute, LatLon } from '@otn/domain';

/** Control characters have no spelling in XML 1.0 at all. */
const escaped = (text: string) =>
  text
    .replace(/[^\P{Cc}\t\n]|[\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const place = ({ lat, lon }: LatLon) => `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

/** A track, since a device would route a GPX route anew. Each placed condition is a waypoint. */
export function routeGpx({ name, routePoints, conditions }: ApprovedRoute & { name: string }) {
  const waypoints = conditions
    .filter(({ general }) => !general)
    .map(
      (condition) =>
        `  <wpt ${place(condition)}><name>${Math.round(condition.chainageM)} m</name>` +
        `<desc>${escaped(condition.text)}</desc><type>${condition.category}</type></wpt>`,
    );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Oversize Transport Navigation" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints,
    `  <trk><name>${escaped(name)}</name><trkseg>`,
    ...routePoints.map((point) => `    <trkpt ${place(point)}/>`),
    '  </trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
