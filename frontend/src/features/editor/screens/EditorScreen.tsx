import { useLocalSearchParams } from 'expo-router';
import { Group, Panel, Separator } from 'react-resizable-panels';
import { ScrollView, View } from 'react-native';
import { ErrorState, Loading } from '@/components/ui';
import { usePermitDetails } from '@/features/permits';
import { makeStyles, useLayout, useTheme } from '@/theme';
import { CheckBar } from '../components/CheckBar';
import { CheckStep } from '../components/CheckStep';
import { ConditionsStep } from '../components/ConditionsStep';
import { ConflictDialog } from '../components/ConflictDialog';
import { FileImport } from '../components/FileImport';
import { MapPane } from '../components/MapPane';
import { PartBar } from '../components/PartBar';
import { PassDialog } from '../components/PassDialog';
import { PdfPane } from '../components/PdfPane';
import { ReleaseBar } from '../components/ReleaseBar';
import { ReleaseStep } from '../components/ReleaseStep';
import { RouteStep } from '../components/RouteStep';
import { CoverStep, ExtrasStep, VehicleStep } from '../components/SheetSteps';
import { TopBar } from '../components/TopBar';
import { useDraftSession } from '../hooks/use-draft-session';
import { EditorContext, useEditorState } from '../hooks/use-editor';
import { useShortcuts } from '../hooks/use-shortcuts';

const PANELS = {
  check: CheckStep,
  cover: CoverStep,
  vehicle: VehicleStep,
  route: RouteStep,
  conditions: ConditionsStep,
  extras: ExtrasStep,
  release: ReleaseStep,
};
/** Below this the PDF stands over the map instead of beside it. */
const THREE_PANES_FROM_PX = 1200;
const PANEL_PX = 400;
const PANE = { display: 'flex', height: '100%' };

function Editor(props: Parameters<typeof useEditorState>[0]) {
  const styles = useStyles();
  const { colors, space } = useTheme();
  const { width, isWide } = useLayout();
  const editor = useEditorState(props);
  useShortcuts(editor);
  const { step } = editor;
  const StepPanel = PANELS[step];
  // A condition's form starts at its top, however far the list was scrolled.
  const view =
    step === 'conditions' ? editor.selected?.id : step === 'check' && editor.checking.current?.id;
  const needsMap =
    step === 'check' || step === 'route' || step === 'conditions' || step === 'release';
  const needsPart = editor.checking.obstacle === 'unplaced' && !editor.selected?.partIds;
  return (
    <EditorContext value={editor}>
      <TopBar />
      <View style={[styles.fill, isWide && styles.row]}>
        <Group
          orientation={width >= THREE_PANES_FROM_PX ? 'horizontal' : 'vertical'}
          style={{ flex: 1, minWidth: 0 }}
        >
          <Panel id="pdf" minSize="15%" style={PANE}>
            <PdfPane />
          </Panel>
          {needsMap && (
            <>
              <Separator
                aria-label="PDF"
                style={{ flexBasis: space.sm, background: colors.outline }}
              />
              <Panel id="map" minSize="25%" style={PANE}>
                <MapPane />
              </Panel>
            </>
          )}
        </Group>
        <View
          style={[
            styles.panel,
            isWide ? { width: Math.max(PANEL_PX, needsMap ? 0 : 0.45 * width) } : styles.fill,
          ]}
        >
          {step === 'check' && <CheckBar />}
          {(step === 'check' ? needsPart : needsMap || step === 'vehicle') && <PartBar />}
          <FileImport />
          <ScrollView
            key={`${step} ${editor.part.id} ${view}`}
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            <StepPanel />
          </ScrollView>
          {step === 'release' && <ReleaseBar />}
        </View>
      </View>
      <PassDialog />
      <ConflictDialog />
    </EditorContext>
  );
}

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { details, error, retry } = usePermitDetails(id);
  const { session, error: draftError, reopen } = useDraftSession(id);
  if (session && details) return <Editor key={id} {...{ session, details, reopen }} />;
  if (draftError) return <ErrorState error={draftError} onRetry={reopen} />;
  return error ? <ErrorState error={error} onRetry={retry} /> : <Loading />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  panel: { borderLeftWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  content: { padding: space.lg, gap: space.lg },
}));
