import type { ApprovedRoute, LatLon, PartHead, Permit } from '@otn/domain';

/** Control characters have no spelling in XML 1.0 at all. */
const escaped = (text: string) =>
  text
    .replace(/[^\P{Cc}\t\n]|[\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const place = ({ lat, lon }: LatLon) => `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

interface RouteGpx {
  permit: Pick<Permit, 'title' | 'number' | 'partCount'>;
  parts: (PartHead & { route: Pick<ApprovedRoute, 'routePoints' | 'conditions'> })[];
}

/** A track for each part, since a device would route a GPX route anew. Placed conditions are waypoints. */
export function routeGpx({ permit, parts }: RouteGpx) {
  const named = (...words: string[]) =>
    `<name>${escaped(words.filter(Boolean).join(' · '))}</name>`;
  const labelOf = ({ label }: PartHead) => (permit.partCount > 1 ? label : '');
  const waypoints = parts.flatMap((part) =>
    part.route.conditions
      .filter(({ general }) => !general)
      .map(
        (condition) =>
          `  <wpt ${place(condition)}>${named(labelOf(part), `${Math.round(condition.chainageM)} m`)}` +
          `<desc>${escaped(condition.text)}</desc><type>${condition.category}</type></wpt>`,
      ),
  );
  const tracks = parts.flatMap((part) => [
    `  <trk>${named(permit.title || permit.number, labelOf(part), part.name)}<trkseg>`,
    ...part.route.routePoints.map((point) => `    <trkpt ${place(point)}/>`),
    '  </trkseg></trk>',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Oversize Transport Navigation" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints,
    ...tracks,
    '</gpx>\n',
  ].join('\n');
}
