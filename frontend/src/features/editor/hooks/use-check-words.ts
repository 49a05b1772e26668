import type { Check } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import { usePartTitle } from '@/i18n/part-title';
import { useEditor } from './use-editor';

/** What an item is called, and what it holds in one line. */
export function useCheckWords({ kind, partIds, conditionId, words, contact }: Check) {
  const { t } = useTranslation(['checking', 'common']);
  const format = useFormat();
  const partTitle = usePartTitle();
  const { draft } = useEditor();
  const condition = conditionId ? draft.conditions.find(({ id }) => id === conditionId) : undefined;
  const parts = draft.parts.filter(({ id }) => (partIds ?? condition?.partIds)?.includes(id));
  const [part] = parts;
  const labels = draft.parts.length > 1 ? parts.map(({ label }) => label).join(', ') : '';
  const joined = (...texts: (string | undefined)[]) => texts.filter(Boolean).join(' · ');
  const name = t(`kind.${condition?.general ? 'general' : kind}`);

  function sizes() {
    const { lengthM, widthM, heightM, totalWeightT } = part!.vehicle;
    const metres = [lengthM, widthM, heightM].map((size) => (size ? format.number(size, 2) : '?'));
    return `${metres.join(' × ')} m, ${totalWeightT ? format.tonnes(totalWeightT) : '?'}`;
  }
  const [title, summary] = {
    cover: () => [name, joined(draft.cover.number, format.validity(draft.cover))],
    vehicle: () => [
      joined(name, labels, t(part!.loaded ? 'common:part.loaded' : 'common:part.empty')),
      sizes(),
    ],
    route: () => [joined(name, partTitle(part!)), part!.routeText?.words],
    condition: () => [joined(name, labels), condition!.text],
    leftover: () => [name, words],
    contact: () => [name, joined(contact!.role, contact!.label, contact!.phone)],
  }[kind]();
  return { title: title!, summary: summary ?? '', condition, part };
}
