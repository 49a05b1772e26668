import { draftLine, importedRoute, LIMITS, type ImportedLine } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, Toggle } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';

/** A file's lines to choose one from, the best first. */
export function LinesDialog({ lines, onClose }: { lines: ImportedLine[]; onClose: () => void }) {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { routing, part, goTo, show } = useEditor();
  const [chosen, setChosen] = useState(lines[0]!);
  const route = importedRoute([chosen]);

  function take() {
    if (!route) return;
    void routing.change(() => route);
    goTo('route');
    show(draftLine(route));
    onClose();
  }

  function describe({ lengthM, warnings }: ImportedLine) {
    const kinds = [...new Set(warnings.map(({ kind }) => kind))];
    return [format.distance(lengthM), ...kinds.map((kind) => t(`lines.warning.${kind}`))].join(
      ' · ',
    );
  }

  return (
    <ConfirmDialog
      title={t('lines.title')}
      confirmLabel={t('lines.take')}
      disabled={!route}
      onConfirm={take}
      onClose={onClose}
    >
      {part.route.legs.length > 0 && <Notice tone="warning" text={t('lines.replaces')} />}
      {route === null && (
        <Notice
          tone="danger"
          text={t('lines.tooBroken', { limit: format.number(LIMITS.viaPoints) })}
        />
      )}
      {lines.map((line, index) => (
        <Toggle
          key={index}
          checkbox
          label={line.name || t('lines.unnamed', { number: index + 1 })}
          hint={describe(line)}
          value={line === chosen}
          onChange={() => setChosen(line)}
        />
      ))}
    </ConfirmDialog>
  );
}
