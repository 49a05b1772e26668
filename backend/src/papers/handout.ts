import {
  formatPermitId,
  type ApprovedRoute,
  type PermitDetails,
  type ShareCode,
} from '@otn/domain';
import { formatsFor } from './formats';
import { labelsFor } from './labels';
import { Paper } from './paper';
import { shareQrPng } from './qr';

export interface Handout
  extends
    Pick<PermitDetails, 'permit' | 'vehicleProfile' | 'contacts'>,
    Pick<ApprovedRoute, 'conditions' | 'roads'> {
  share?: ShareCode;
  language: string;
}

/** The cover sheet and every condition of a released permit, to print for the cab. */
export async function handoutPdf(handout: Handout) {
  const { permit, vehicleProfile: vehicle, contacts, conditions, roads, share } = handout;
  const labels = labelsFor(handout.language);
  const format = formatsFor(labels, permit.timeZone);
  const permitId = formatPermitId(permit.id);
  const name = permit.title || permit.number;
  const paper = new Paper(name, (page, pages) =>
    [labels.page(page, pages), `${labels.revision} ${permit.revision}`, permitId, name].join(' · '),
  );

  paper.title(labels.handout, name);
  if (permit.status === 'withdrawn') paper.heading(labels.withdrawn);
  paper.paragraph(labels.notThePermit);
  paper.facts([
    [labels.number, permit.number],
    [labels.authority, permit.authority],
    [labels.haulier, permit.haulier],
    [labels.validity, `${format.day(permit.validFrom)} – ${format.day(permit.validTo)}`],
    [labels.start, permit.startAddress],
    [labels.destination, permit.endAddress],
    [labels.routeLength, `${format.number(permit.lengthM / 1000)} km`],
    [labels.roads, roads.flatMap((road) => road.name || []).join(' → ')],
    [labels.load, permit.loadDescription],
    // A sheet with a code goes to other companies, which never see the owner's notes.
    [labels.notes, share ? '' : permit.notes],
  ]);

  if (share) {
    paper.panel(await shareQrPng(permit.id, share.code), labels.shareHow, [
      [labels.shareCode, share.code],
      [labels.permitId, permitId],
      [labels.shareUntil, format.time(share.expiresAt)],
    ]);
  }

  if (vehicle) {
    const { lengthM, widthM, heightM, axles } = vehicle;
    const spacings = axles.flatMap(({ spacingToNextM }) => spacingToNextM ?? []);
    paper.heading(labels.vehicle);
    paper.facts([
      [labels.dimensions, `${[lengthM, widthM, heightM].map(format.number).join(' × ')} m`],
      [labels.totalWeight, `${format.number(vehicle.totalWeightT)} t`],
      [labels.axleLoads, axles.map(({ loadT }) => format.number(loadT)).join(' · ')],
      [labels.axleSpacings, spacings.map(format.number).join(' · ')],
    ]);
  }

  if (contacts.length > 0) {
    paper.heading(labels.contacts);
    paper.facts(contacts.map(({ role, label, phone }) => [role, `${label} ${phone}`.trim()]));
  }

  paper.heading(labels.conditions);
  paper.table(
    [
      { heading: labels.fromStart, width: 76 },
      { heading: labels.category, width: 70 },
      { heading: labels.text },
      { heading: labels.sourcePage, width: 48 },
    ],
    conditions.map((condition) => [
      format.place(condition),
      labels.categories[condition.category] +
        (condition.speedLimitKmh ? `\n${format.number(condition.speedLimitKmh)} km/h` : ''),
      condition.text,
      String(condition.sourcePage ?? ''),
    ]),
    labels.noConditions,
  );
  return paper.finish();
}
