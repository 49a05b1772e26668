import { Redirect, Slot, usePathname } from 'expo-router';
import { Suspense } from 'react';
import { View } from 'react-native';
import { Loading } from '@/components/ui';
import { useAppSelector } from '@/store';
import { makeStyles, useLayout } from '@/theme';
import { Rail } from '../components/Rail';

const OPERATOR_PAGE = '/office/companies';

/** The rail beside each office page. Each role is led to the pages that are its own. */
export function OfficeFrame() {
  const styles = useStyles();
  const user = useAppSelector((state) => state.account.user);
  const { isWide } = useLayout();
  const pathname = usePathname();
  if (!user) return null;
  if (user.role === 'driver') return <Redirect href="/" />;
  const isOperator = user.role === 'operator';
  if (pathname.startsWith('/office') && isOperator !== (pathname === OPERATOR_PAGE)) {
    return <Redirect href={isOperator ? OPERATOR_PAGE : '/office/permits'} />;
  }
  return (
    <View style={[styles.frame, !isWide && styles.barBelow]}>
      {!pathname.endsWith('/edit') && <Rail user={user} />}
      <View style={styles.page}>
        <Suspense fallback={<Loading />}>
          <Slot />
        </Suspense>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  barBelow: { flexDirection: 'column-reverse' },
  page: { flex: 1 },
}));
