import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { ONE, type PlaceKind, placeWithId } from '@expiry/core';
import type { List, Section } from '@expiry/database';

import { Hairline } from '../../components/Group';
import { glyphOf } from '../../components/place-glyphs';
import { Text } from '../../components/Text';
import { ask } from '../../device/question';
import { useWording } from '../../locales/wording';
import type { PushNavigation } from '../../navigation/routes';
import { MARGIN, RADIUS, themedStyles } from '../../theme';
import { useStockActions } from '../item/use-stock-actions';
import { ItemRow, type RowActions, TYPICAL_ROW_HEIGHT } from './ItemRow';
import type { PagedList } from './use-paged-list';

interface Props extends PagedList {
  /** Which place each row names. */
  rowsName: PlaceKind;
  titleOf(section: Section): string;
  header?: ReactElement;
  empty: ReactElement;
}

function useRowActions(): RowActions {
  const navigation = useNavigation<PushNavigation>();
  const { t } = useWording();
  const { take } = useStockActions();
  return useMemo(
    () => ({
      open: ({ id }) => navigation.navigate('Item', { itemId: id }),
      takeOne: item => void take(item, ONE),
      async offerToTakeOne(item) {
        const wanted = await ask({
          title: item.name,
          answers: [{ value: true, label: t('use.one') }],
          dismissLabel: t('actions.cancel'),
        });
        if (wanted) await take(item, ONE);
      },
    }),
    [navigation, t, take],
  );
}

function locate({ sections }: List, position: number) {
  let offset = position;
  for (const section of sections) {
    if (offset < section.count) {
      return { section, isFirst: offset === 0, isLast: offset === section.count - 1 };
    }
    offset -= section.count;
  }
  return null;
}

/** FlashList lays out every position it is given, so it gets more only as the user scrolls. */
function reachOf(list: List): number {
  const rows = list.sections.reduce((sum, { count }) => sum + count, 0);
  return Math.min(rows, 2 ** Math.ceil(Math.log2(2 * list.range.end)));
}

export function ItemList({ list, onRowsInView, rowsName, titleOf, header, empty }: Props) {
  const styles = useStyles();
  const { count } = useWording();
  const actions = useRowActions();
  const scroller = useRef<FlashListRef<number>>(null);
  useScrollToTop(scroller);

  const reach = list ? reachOf(list) : 0;
  const positions = useMemo(() => Array.from({ length: reach }, (_, index) => index), [reach]);

  useLayoutEffect(() => {
    if (scroller.current?.getAbsoluteLastScrollOffset()) {
      scroller.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [list?.listKey]);

  function onScroll() {
    const inView = scroller.current?.computeVisibleIndices();
    if (inView && inView.startIndex >= 0) onRowsInView(inView.startIndex, inView.endIndex);
  }

  function renderRow({ item: position }: { item: number }) {
    const place = list && locate(list, position);
    if (!list || !place) return null;
    const { section, isFirst, isLast } = place;
    const { places, view } = list.overview;
    const row = list.rows[position - list.range.start];
    return (
      <View style={styles.cell}>
        {isFirst && (
          <View style={[styles.heading, position === 0 && styles.topHeading]}>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {titleOf(section)}
            </Text>
            <Text tone="secondary">{count(section.count)}</Text>
          </View>
        )}
        <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
          {row ? (
            <ItemRow
              {...row}
              glyph={glyphOf(placeWithId(places.category, row.categoryId))}
              placeName={placeWithId(places[rowsName], row[`${rowsName}Id`])?.name}
              filter={section.filter}
              window={view.window}
              actions={actions}
            />
          ) : (
            <View style={styles.loading} />
          )}
          {!isLast && <Hairline tiled />}
        </View>
      </View>
    );
  }

  if (!list) return null;
  if (!header && reach === 0) return empty;
  return (
    <FlashList
      testID="item-list"
      ref={scroller}
      data={positions}
      renderItem={renderRow}
      onScroll={onScroll}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={CLEAR_OF_ADD_BUTTON}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
    />
  );
}

const CLEAR_OF_ADD_BUTTON = { paddingBottom: 88 };
const KEEP_OFFSET = { disabled: true };

const useStyles = themedStyles(palette => ({
  cell: { paddingHorizontal: MARGIN },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8, padding: 8, paddingTop: 26 },
  topHeading: { paddingTop: 6 },
  title: { flex: 1 },
  card: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  loading: { height: TYPICAL_ROW_HEIGHT },
}));
