import { type ConditionTable, type ImportedLine, LIMITS } from '@otn/domain';
import { withNewVersion } from '@otn/domain/checking';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PermitProgress } from '@/api/reading';
import { refreshPermit } from '@/data/permits';
import { i18n } from '@/i18n';
import { AppError } from '@/lib/failure';
import {
  readConditionTable,
  readPermitDocument,
  readRouteFile,
  uploadPermitDocument,
} from '../api/editor.api';
import type { DraftSession } from '../services/draft-session';

export const FILE_ENDINGS = {
  pdf: ['.pdf'],
  route: ['.gpx', '.kml', '.kmz', '.geojson', '.json'],
  table: ['.csv', '.tsv', '.txt', '.xlsx', '.xls', '.ods'],
};
export type FileKind = keyof typeof FILE_ENDINGS;

/** Anything unknown is tried as a route, whose reader goes by content. */
export const kindOfFile = ({ name }: File): FileKind =>
  (['pdf', 'table'] as const).find((kind) =>
    FILE_ENDINGS[kind].some((ending) => name.toLowerCase().endsWith(ending)),
  ) ?? 'route';

/** In which Excel saves plain CSV for these languages. The server's default is the western one. */
export const CODE_PAGES: Record<string, string> = {
  ...Object.fromEntries(['cs', 'hu', 'pl', 'ro'].map((language) => [language, 'windows-1250'])),
  lt: 'windows-1257',
  uk: 'windows-1251',
};

interface Upload {
  kind: FileKind;
  file: File;
}

/**
 * Sends a chosen, dropped or pasted file. A route or table comes back for a preview.
 * @param onRead is called once a PDF has been read into the draft
 */
export function useFileImport(session: DraftSession, permitId: string, onRead: () => void) {
  const [progress, setProgress] = useState<PermitProgress>();
  const sending = useMutation({
    async mutationFn({ kind, file }: Upload): Promise<{
      lines?: ImportedLine[];
      table?: ConditionTable;
      isNewVersion?: boolean;
    }> {
      if (file.size === 0) throw new AppError('emptyFile');
      if (file.size > (kind === 'pdf' ? LIMITS.documentBytes : LIMITS.routeFileBytes))
        throw new AppError('tooLarge');
      if (kind === 'route') return readRouteFile(file);
      if (kind === 'table')
        return { table: await readConditionTable(file, CODE_PAGES[i18n.language]) };
      setProgress(undefined);
      const { id } = await uploadPermitDocument(permitId, file, setProgress);
      const [read] = await Promise.all([
        readPermitDocument(permitId, id, setProgress),
        refreshPermit(permitId),
      ]);
      const isNewVersion = session.getState().draft.permitDocumentId !== null;
      session.edit((draft) => withNewVersion(draft, read));
      onRead();
      return { isNewVersion };
    },
  });
  return { ...sending, progress };
}
