import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ErrorState, Loading, Notice, Row, Text } from '@/components/ui';
import { PdfView } from '@/features/documents/components/PdfView';
import { makeStyles, useTheme } from '@/theme';
import { sourceMarksCss } from '../services/source-marks';
import type { Quote } from '../hooks/use-condition-editing';
import { useEditor } from '../hooks/use-editor';
import { guessLanguage } from '../services/language';
import { rangesOn, selectedPassage } from '../services/pdf-text';
import { leavingForm } from '../services/refused-entry';
import { FileButton } from './FileButton';

const HIGHLIGHT = 'taken';
/** As hex: the page's own text has to show through. */
const HIGHLIGHT_ALPHA = '55';
const MARK_ALPHA = '40';

/** The permit, in which selected words become the next condition and taken ones are marked. */
export function PdfPane() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const { pdf, conditions, checking, step, goTo } = useEditor();
  const root = useRef<HTMLDivElement>(null);
  const [layers, setLayers] = useState<Record<number, HTMLElement>>({});
  const [isTooLong, setTooLong] = useState(false);
  const { passages, letters, file } = pdf;

  useEffect(() => {
    const ranges = Object.entries(layers).flatMap(([page, layer]) =>
      layer.isConnected && passages && letters && step !== 'check'
        ? rangesOn(layer, Number(page), passages, letters)
        : [],
    );
    CSS.highlights.set(HIGHLIGHT, new Highlight(...ranges));
  }, [layers, passages, letters, step]);

  const quote = leavingForm((words: Quote) => {
    if (step !== 'conditions') goTo('conditions');
    conditions.select(undefined);
    conditions.setAim({ quote: words });
  });

  const takeSelection = useEffectEvent(() => {
    const passage = root.current && selectedPassage(root.current, pdf.lines);
    // On the other steps, words are selected to be copied.
    if (!passage || !['check', 'conditions', 'release'].includes(step)) return;
    const { isTooLong: isOver, ...words } = passage;
    setTooLong(isOver);
    if (!isOver) quote({ ...words, language: guessLanguage(words.text) ?? pdf.language });
  });

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    // The selection may end anywhere, but it has to begin in the PDF.
    root.current?.addEventListener(
      'pointerdown',
      () => window.addEventListener('pointerup', () => takeSelection(), { once: true, signal }),
      { signal },
    );
    root.current?.addEventListener('keyup', () => takeSelection(), { signal });
    return () => listening.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is no dependency
  }, []);

  function pages() {
    if (!pdf.document) {
      return (
        <EmptyState icon="document-text" title={t('pdf.none')} text={t('pdf.drop')}>
          <FileButton kind="pdf" label={t('pdf.choose')} />
        </EmptyState>
      );
    }
    if (file.error) return <ErrorState error={file.error} onRetry={file.refetch} />;
    if (!file.data) return <Loading />;
    return (
      <PdfView
        uri={file.data}
        page={pdf.page}
        onLoad={pdf.onLoad}
        onTextLayer={(page, layer) => setLayers((known) => ({ ...known, [page]: layer }))}
      />
    );
  }

  return (
    <View style={styles.pane}>
      <style>{`::highlight(${HIGHLIGHT}) { background-color: ${colors.success}${HIGHLIGHT_ALPHA}; }`}</style>
      {step === 'check' && (
        <style>
          {sourceMarksCss(checking.current?.source ?? [], `${colors.accent}${MARK_ALPHA}`)}
        </style>
      )}
      {pdf.document && (
        <Row style={styles.bar}>
          <Text variant="smallStrong" numberOfLines={1}>
            {pdf.document.fileName}
          </Text>
          <FileButton kind="pdf" variant="plain" label={t('pdf.replace')} />
        </Row>
      )}
      {letters?.every((page) => !page) && <Notice tone="warning" text={t('pdf.scan')} />}
      {isTooLong && <Notice tone="warning" text={t('pdf.tooLong')} />}
      <div ref={root} style={{ flex: 1, display: 'flex', flexDirection: 'column', minHeight: 0 }}>
        {pages()}
      </div>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  pane: { flex: 1, minWidth: 0, borderRightWidth: 1, borderColor: colors.hairline },
  bar: { justifyContent: 'space-between', paddingLeft: space.lg, backgroundColor: colors.card },
}));
