import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACE_KINDS } from '@expiry/core';
import { readBrowse } from '@expiry/database';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Group } from '../../components/Group';
import { Page, PageScroll } from '../../components/Page';
import { glyphOf } from '../../components/place-glyphs';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWording } from '../../locales/wording';
import type { PushProps } from '../../navigation/routes';
import { useQuery, useSoonWindow } from '../../store/use-query';

const FIRST_SCREENFUL = 12;
const NEW_PLACE = { icon: 'plus', tone: 'accent' } as const;

export function BrowseScreen({ navigation }: PushProps<'Home'>) {
  const { t, naming, count } = useWording();
  const window = useSoonWindow();
  const places = useQuery(
    useCallback(database => readBrowse(database, window, naming), [window, naming]),
  );
  // The rows below the first screenful are drawn a moment after it.
  const shown = useDeferredValue(places) ? Infinity : FIRST_SCREENFUL;
  const counted = (items: number) => ({ count: items, amount: count(items) });

  return (
    <Page title={t('tabs.browse')}>
      <PageScroll>
        {places &&
          PLACE_KINDS.map(kind => (
            <Group key={kind} tiled heading={t(`browse.headings.${kind}`)}>
              {places[kind].slice(0, shown).map(({ id: placeId, name, symbol, counts }) => (
                <Row
                  key={placeId}
                  label={name}
                  glyph={glyphOf({ symbol })}
                  onPress={() => navigation.navigate('Place', { kind, placeId })}
                  control={
                    <IconButton
                      icon="pencil-outline"
                      size={20}
                      label={t('browse.editNamed', { name })}
                      onPress={() => navigation.navigate('EditPlace', { kind, placeId })}
                    />
                  }
                >
                  <View style={styles.counts}>
                    <Text variant="note" tone="secondary">
                      {t('browse.items', counted(counts.all))}
                    </Text>
                    {counts.expired > 0 && (
                      <Badge
                        tone="expired"
                        label={t('alerts.counts.expired', counted(counts.expired))}
                      />
                    )}
                  </View>
                </Row>
              ))}
              <Row
                label={t(`browse.create.${kind}`)}
                tone="accent"
                glyph={NEW_PLACE}
                onPress={() => navigation.navigate('EditPlace', { kind })}
              />
            </Group>
          ))}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
