import { LIMITS, type CoverSheet } from '@otn/domain';
import type { PermitFile, StatedPermit } from '../../stated-permit.types';
import { printedConditions } from './conditions';
import { printedContacts } from './contacts';
import { printedCover } from './cover';
import { embeddedPermit } from './embedded';
import { reconcileConditions, reconcileParts } from './reconcile';
import { printedParts } from './routes';
import { printedVehicles } from './vehicles';

const COMPARED: (keyof CoverSheet)[] = ['number', 'validFrom', 'validTo'];
const address = (words = '') => words.replace(/\{(.*)\}/, '($1)').slice(0, LIMITS.lineChars);
const townOf = (words = '') => /\b\d{5} ([^,(]+)/.exec(words)?.[1]?.trim();
const LOAD_IN_TITLE_CHARS = 40;

/** What a driver knows a transport by: "Trafo, Hanau – Kassel". */
function titleOf({ loadDescription = '', startAddress, endAddress }: Partial<CoverSheet>) {
  const load = loadDescription.split(/[\n;(]|, /)[0]!.trim();
  const towns = [...new Set([startAddress, endAddress].flatMap((each) => townOf(each) ?? []))];
  const names = [load.length <= LOAD_IN_TITLE_CHARS && load, towns.join(' – ')];
  return names.filter(Boolean).join(', ').slice(0, LIMITS.lineChars);
}

/** A German permit (VEMAGS Bescheid): from its XML where it has one, and from its pages. */
export function readGermanPermit({ lines, overlays, attachments }: PermitFile): StatedPermit {
  const embedded = embeddedPermit(attachments);
  const routes = printedParts(lines);
  const parts = reconcileParts(embedded?.parts ?? [], routes.parts);
  if (routes.isChanged && !parts.some(({ doubts }) => doubts.includes('routeReplaced'))) {
    for (const part of parts) part.doubts.push('routeChanged');
  }

  const cover = printedCover(lines);
  const stated: Partial<CoverSheet> = embedded?.cover ?? {};
  const isSureOfDates = cover.doubts.length === 0;
  if (stated.validFrom && stated.validTo) cover.doubts = [];
  const differs = (field: keyof CoverSheet) =>
    stated[field] && cover.values[field] && stated[field] !== cover.values[field];
  if (isSureOfDates && COMPARED.some(differs)) cover.doubts.push('differs');
  const loaded = parts.filter((part) => part.loaded);
  cover.values = {
    startAddress: address((loaded[0] ?? parts[0])?.start),
    endAddress: address((loaded.at(-1) ?? parts.at(-1))?.end),
    ...cover.values,
    ...stated,
  };
  cover.values.title = titleOf(cover.values);
  if (cover.values.number?.includes('_A_')) cover.doubts.push('application');

  const { conditions, leftovers } = printedConditions(routes.left, parts);
  const ofConditions = new Set(conditions.flatMap((condition) => condition.lines));
  const sheet = routes.left.filter((line) => !line.furniture && !ofConditions.has(line));
  return {
    cover,
    vehicles: printedVehicles(sheet, embedded?.sizes ?? {}),
    parts,
    conditions: embedded ? reconcileConditions(embedded.conditions, conditions) : conditions,
    leftovers,
    overlays,
    contacts: printedContacts(lines),
  };
}
