import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge, type Edges } from 'react-native-safe-area-context';
import { makeStyles, useLayout } from '@/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** Back, or to Home where the screen was opened by its address. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface HeaderProps {
  title: string;
  /** A small upper-case line over the title. */
  eyebrow?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, eyebrow, onBack, actions }: HeaderProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { isShort, isNarrow } = useLayout();
  return (
    <Row gap={isNarrow ? 'sm' : 'md'}>
      {onBack && <IconButton raised icon="chevron-back" label={t('back')} onPress={onBack} />}
      <Stack grow gap="xs">
        {eyebrow ? (
          <Text variant="label" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          variant={onBack || isShort ? 'heading' : 'title'}
          numberOfLines={isShort ? 1 : 2}
          style={isNarrow && (onBack ? styles.smallHeading : styles.smallTitle)}
        >
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}

/** In a browser, an edge that is left out of the list is kept clear all the same. */
const onlyThese = (edges: Edge[]): Edges => ({
  ...{ top: 'off', right: 'off', bottom: 'off', left: 'off' },
  ...Object.fromEntries(edges.map((edge) => [edge, 'additive'])),
});

interface ScreenProps extends Partial<HeaderProps> {
  /** False where the content scrolls by itself, as a long list or a map does. */
  scroll?: boolean;
  /** As wide as a form, not as a page. */
  narrow?: boolean;
  /** The edges that no bar already keeps clear. */
  edges?: Edge[];
  /** Stays in view under the content, unless that would leave a low window no room for it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, scroll = true, narrow, edges, footer, children, ...header } = props;
  const styles = useStyles();
  const { isWide, isNarrow, isShort } = useLayout();
  const scrollsFooter = scroll && isShort;
  const column = [styles.column, isWide && styles.wide, narrow && styles.narrow];
  return (
    <SafeAreaView edges={edges && onlyThese(edges)} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View
            style={[
              column,
              styles.header,
              isNarrow && styles.narrowHeader,
              isShort && styles.lowHeader,
            ]}
          >
            <Header title={title} {...header} />
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
            {scrollsFooter && footer}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && !scrollsFooter ? (
          <View style={styles.footer}>
            <View style={column}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, space, size, type }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  wide: { paddingHorizontal: space.xxl },
  narrow: { maxWidth: size.form + 2 * space.xxl },
  header: { paddingTop: space.xl, paddingBottom: space.sm },
  narrowHeader: { paddingTop: space.md },
  lowHeader: { paddingTop: space.sm, paddingBottom: 0 },
  smallTitle: { fontSize: 24, lineHeight: 30 },
  smallHeading: { fontSize: type.strong.fontSize, lineHeight: type.strong.lineHeight },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  content: { flexGrow: 1, paddingBottom: space.xxl },
}));
