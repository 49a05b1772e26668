import {
  formatPermitId,
  type ApprovedRoute,
  type PartSummary,
  type PermitDetails,
  type ShareCode,
} from '@otn/domain';
import { formatsFor } from './formats';
import { labelsFor, partTitle, type Labels } from './labels';
import { Paper } from './paper';
import { shareQrPng } from './qr';
import { quoter } from './quoter';
import { ruleLines } from './rule-lines';

type PrintedPart = PartSummary & Pick<ApprovedRoute, 'conditions' | 'roads'>;

export interface Handout extends Pick<PermitDetails, 'permit' | 'contacts'> {
  parts: PrintedPart[];
  share?: ShareCode;
  language: string;
}

function writePart(
  paper: Paper,
  { vehicleProfile: vehicle, conditions, roads, ...part }: PrintedPart,
  labels: Labels,
  format: ReturnType<typeof formatsFor>,
  quote: ReturnType<typeof quoter>,
) {
  paper.heading(labels.route);
  paper.facts([
    [labels.routeLength, `${format.number(part.lengthM / 1000)} km`],
    [labels.roads, roads.flatMap((road) => road.name || []).join(' → ')],
  ]);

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

  paper.heading(labels.conditions);
  paper.table(
    [
      { heading: labels.fromStart, width: 76 },
      { heading: labels.rulesHeading, width: 150 },
      { heading: labels.text },
      { heading: labels.sourcePage, width: 48 },
    ],
    conditions.map((condition) => [
      `${format.place(condition)}\n${labels.categories[condition.category]}`,
      ruleLines(condition, labels),
      quote(condition.text),
      String(condition.sourcePage ?? ''),
    ]),
    labels.noConditions,
  );
}

/** The cover sheet and every condition of a released permit, to print for the cab. */
export async function handoutPdf(handout: Handout) {
  const { permit, parts, contacts, share } = handout;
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
  const quote = quoter(
    paper,
    parts.flatMap(({ conditions }) => conditions),
    labels,
  );
  paper.facts([
    [labels.number, permit.number],
    [labels.authority, permit.authority],
    [labels.haulier, permit.haulier],
    [labels.validity, `${format.day(permit.validFrom)} – ${format.day(permit.validTo)}`],
    [labels.start, permit.startAddress],
    [labels.destination, permit.endAddress],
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

  if (contacts.length > 0) {
    paper.heading(labels.contacts);
    paper.facts(contacts.map(({ role, label, phone }) => [role, `${label} ${phone}`.trim()]));
  }

  for (const part of parts) {
    if (permit.partCount > 1) {
      // A part begins a sheet of its own, so that its conditions are not read for another's.
      paper.pdf.addPage();
      paper.title(name, partTitle(part, labels));
    }
    writePart(paper, part, labels, format, quote);
  }
  return paper.finish();
}
