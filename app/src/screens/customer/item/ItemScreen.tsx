import { isOrderable, limits, type MenuItem } from '@burger/domain';
import { space } from '@burger/theme';
import { memo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenExit } from '../../../components/ScreenExit';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/toast';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useMenu } from '../../../queries/menu';
import { ItemSummary } from './ItemSummary';
import { OptionGroupCard } from './OptionGroupCard';
import { useLineDraft } from './useLineDraft';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { t } = useI18n();
  const { itemId, lineKey } = route.params;
  const menu = useMenu();
  const browse = useBrowseMenu();
  const item = menu.data?.items.find(({ id }) => id === itemId);
  if (item) return <ItemForm key={`${itemId} ${lineKey}`} item={item} lineKey={lineKey} />;

  return (
    <Screen title={t('common.screens.Item')}>
      <QueryState query={menu}>
        {() => (
          <EmptyState
            icon="silverware-fork-knife"
            title={t('item.gone')}
            message={t('item.goneHelp')}
            action={browse}
          />
        )}
      </QueryState>
    </Screen>
  );
}

// Memoised, so that a tap on an option draws only its group and the total again.
const Quantity = memo(Stepper);
const Note = memo(TextField);
const Header = memo(function Header({ item }: { item: MenuItem }): ReactNode {
  return <ScreenHeader title={useI18n().name(item)} actions={<FavouriteButton itemId={item.id} />} />;
});

function ItemForm({ item, lineKey }: { item: MenuItem; lineKey: string | undefined }): ReactNode {
  const { t, name, money, errorText } = useI18n();
  const [saved, setSaved] = useState(false);
  const draft = useLineDraft(item, lineKey);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const groupViews = useRef(new Map<string, View | null>());
  const orderable = isOrderable(item);

  const reveal = (groupId: string): void => {
    if (!content.current) return;
    const group = groupViews.current.get(groupId);
    group?.focus();
    group?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
    AccessibilityInfo.announceForAccessibility(errorText('choice_missing'));
  };
  const submit = (): void => {
    const obstacle = draft.save();
    if (obstacle === 'note') return scroller.current?.scrollToEnd();
    if (obstacle) return reveal(obstacle.groupId);
    if (!draft.editing) showToast({ message: t('item.added', { name: name(item) }) });
    setSaved(true);
  };

  const foot = (
    <Row wrap>
      <Quantity
        label={t('item.quantity')}
        value={draft.line.qty}
        onChange={draft.setQty}
        min={1}
        max={limits.quantity}
        disabled={!orderable}
      />
      <PillButton
        label={t(orderable ? (draft.editing ? 'item.update' : 'item.add') : 'common.soldOut')}
        trailing={orderable ? money(draft.line.lineTotal) : undefined}
        disabled={!orderable}
        onPress={submit}
        style={styles.submit}
      />
    </Row>
  );
  return (
    <Screen header={<Header item={item} />} foot={foot} scrollRef={scroller}>
      <View ref={content} style={styles.content}>
        <ItemSummary item={item} />
        {item.optionGroups.map((group) => (
          <View key={group.id} tabIndex={-1} ref={(view) => void groupViews.current.set(group.id, view)}>
            <OptionGroupCard
              group={group}
              optionIds={draft.picks[group.id]}
              problem={draft.shownProblems.find(({ optionGroupId }) => optionGroupId === group.id)}
              onToggle={draft.toggle}
            />
          </View>
        ))}
        <Note
          multiline
          label={t('item.note')}
          placeholder={t('item.noteExample')}
          value={draft.note}
          onChangeText={draft.setNote}
          error={draft.noteTooLong ? errorText('note_too_long') : undefined}
        />
      </View>
      <ScreenExit unsaved={draft.noteChanged} saved={saved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  submit: { flexGrow: 1, paddingHorizontal: space.lg },
});
