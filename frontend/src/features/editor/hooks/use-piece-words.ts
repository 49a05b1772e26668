import {
  measureDraft,
  routeLengthM,
  rulesOf,
  type Draft,
  type DraftCondition,
  type DraftPart,
  type DraftPiece,
} from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import { useFormat } from '@/i18n';
import { useEditor } from './use-editor';

type Piece<Kind> = Extract<DraftPiece, { piece: Kind }>;

const listed = (values: (string | false | undefined)[]) => values.filter(Boolean).join(' · ');

/** What a piece of a draft is called, and what it holds in one version of the draft. */
export function usePieceWords() {
  const { t } = useTranslation([
    'editor',
    'permit',
    'common',
    'vehicle',
    'conditions',
    'ruleEditor',
  ]);
  const format = useFormat();
  const ruleText = useRuleText();
  const { draft, details } = useEditor();

  function nameOf(piece: DraftPiece) {
    if (piece.piece === 'cover') return t(`permit:cover.${piece.field}`);
    if (piece.piece === 'condition') {
      const { field, text } = piece;
      if (field === 'speedLimitKmh') return `${t('ruleEditor:kind.speedLimit')}: ${text}`;
      if (field === 'rules') return `${t('ruleEditor:title')}: ${text}`;
      return field ? `${t(`condition.${field}`)}: ${text}` : text;
    }
    if (!('label' in piece))
      return t(piece.piece === 'partOrder' ? 'conflict.partOrder' : 'conflict.pdf');
    const part = `${t('common:part.title')} ${piece.label}`;
    if (piece.piece === 'part') return part;
    const name = piece.piece === 'vehicle' ? t(`vehicle:${piece.field}`) : t('steps.route');
    return draft.parts.length > 1 ? `${part}: ${name}` : name;
  }

  function placeOf(condition: DraftCondition, { parts }: Draft) {
    const { general, placement, chainageM, endChainageM, partIds } = condition;
    const labels = parts.filter(({ id }) => partIds?.includes(id)).map(({ label }) => label);
    const extent = [chainageM, endChainageM ?? []].flat().map((atM) => format.metres(atM));
    const place = placement === 'placed' ? extent.join(' – ') : t(`placement.${placement}`);
    return listed([
      general ? t('conditions:general') : place,
      parts.length > 1 && labels.length > 0 && t('parts.only', { labels: labels.join(', ') }),
    ]);
  }

  function ofCondition({ id, field }: Piece<'condition'>, version: Draft) {
    const condition = version.conditions.find((each) => each.id === id);
    if (!condition) return t('conflict.deleted');
    const rules = rulesOf(condition);
    const values = {
      text: condition.text,
      place: placeOf(condition, version),
      language: condition.language,
      category: t(`conditions:category.${condition.category}`),
      triggerBeforeM: format.metres(condition.triggerBeforeM),
      speedLimitKmh: listed(rules.map((rule) => rule.kind === 'speedLimit' && ruleText(rule))),
      rules: listed(rules.map((rule) => ruleText(rule))),
    };
    return field ? values[field] : listed([values.place, values.text, values.rules]);
  }

  function ofVehicle({ field }: Piece<'vehicle'>, { vehicle }: DraftPart) {
    if (field !== 'axles') return vehicle[field] && format.number(vehicle[field], 3);
    return listed(
      vehicle.axles.flatMap(({ loadT, spacingToNextM }) => [
        loadT ? format.tonnes(loadT) : '–',
        !!spacingToNextM && format.metres(spacingToNextM, 3),
      ]),
    );
  }

  function valueIn(version: Draft, piece: DraftPiece) {
    if (piece.piece === 'cover') return version.cover[piece.field];
    if (piece.piece === 'condition') return ofCondition(piece, version);
    if (!('id' in piece)) {
      return piece.piece === 'partOrder'
        ? listed(version.parts.map(({ label }) => label))
        : details.documents.find(({ id }) => id === version.permitDocumentId)?.fileName;
    }
    const part = version.parts.find(({ id }) => id === piece.id);
    if (!part) return t('conflict.deleted');
    if (piece.piece === 'vehicle') return ofVehicle(piece, part);
    if (piece.piece === 'route') return format.metres(routeLengthM(measureDraft(part.route)));
    const load = t(part.loaded ? 'common:part.loaded' : 'common:part.empty');
    return listed([part.label, part.name, load, part.routeText?.words]);
  }

  return { nameOf, valueIn };
}
