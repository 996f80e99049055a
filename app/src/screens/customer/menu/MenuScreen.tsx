import { closedReason, shiftAt } from '@burger/domain';
import { largestText, space } from '@burger/theme';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClosedBanner } from '../../../components/ClosedBanner';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { SettingsButton } from '../../../components/SettingsButton';
import { TextLimit } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useBranch, useServerNow } from '../../../queries/branch';
import { useMenu } from '../../../queries/menu';
import { useAppSelector } from '../../../store';
import { CartBar } from './CartBar';
import { MenuList } from './MenuList';
import { MenuSkeleton } from './MenuSkeleton';

export function MenuScreen(): ReactNode {
  const { t } = useI18n();
  const menu = useMenu();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const hasLines = useAppSelector((state) => state.cart.lines.length > 0);
  return (
    <Screen scroll={false} header={<BranchHeader />} foot={hasLines && <CartBar />}>
      <TextLimit value={largestText.bar}>
        <ClosedBanner style={styles.inset} />
      </TextLimit>
      <SearchField label={t('menu.search')} value={typed} onChangeText={setTyped} style={styles.inset} />
      <QueryState query={menu} skeleton={<MenuSkeleton />}>
        {(data) => <MenuList menu={data} query={query} onQueryChange={setTyped} />}
      </QueryState>
    </Screen>
  );
}

function BranchHeader(): ReactNode {
  const { t, name, time } = useI18n();
  const branch = useBranch().data;
  const now = useServerNow();
  if (!branch) return <ScreenHeader title={t('common.screens.Menu')} actions={<SettingsButton />} />;
  const { opensAt, closesAt } = shiftAt(branch, now);
  const hours = closedReason(branch, now)
    ? t('menu.hours', { opens: time(opensAt), closes: time(closesAt) })
    : t('menu.openUntil', { time: time(closesAt) });
  return <ScreenHeader title={name(branch)} subtitle={hours} actions={<SettingsButton />} />;
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.page, marginVertical: space.xs } });
