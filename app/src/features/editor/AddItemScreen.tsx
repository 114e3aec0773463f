import { useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { type Places, placeWithId } from '@expiry/core';

import { Button, IconButton } from '../../components/Button';
import { Group } from '../../components/Group';
import { ModalPage } from '../../components/ModalPage';
import { PageScroll } from '../../components/Page';
import { glyphOf } from '../../components/place-glyphs';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeProblem } from '../../locales/problems';
import { useWording } from '../../locales/wording';
import type { RootProps } from '../../navigation/routes';
import { usePlaces } from '../../store/use-query';
import { ExpiryField } from './ExpiryField';
import { ItemField, ItemGroups, UnitField } from './ItemGroups';
import { Namesakes } from './Namesakes';
import { QuantityField } from './QuantityField';
import { useAddItem } from './use-add-item';

export function AddItemScreen(props: RootProps<'AddItem'>) {
  const places = usePlaces();
  return places ? <AddItemForm {...props} places={places} /> : null;
}

function AddItemForm({ navigation, route, places }: RootProps<'AddItem'> & { places: Places }) {
  const wording = useWording();
  const { t, quantity } = wording;
  const adding = useAddItem(places, route.params);
  const { form, existing, batchDraft, changeBatch, hasDraft, lastAdded } = adding;
  const { submitted, refOf, focus } = adding.submission;
  const shared = { form, submitted, refOf };
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [lastAdded]);

  const footer = (
    <>
      <View role="status" aria-live="polite">
        {lastAdded !== null && (
          <Text variant="note" tone="green" style={styles.added}>
            {lastAdded}
          </Text>
        )}
      </View>
      <Button look="tinted" label={t('editor.saveAndAdd')} onPress={adding.saveAndAddAnother} />
    </>
  );

  return (
    <ModalPage
      title={existing ? t('actions.addBatch') : t('actions.addItem')}
      onSave={adding.save}
      footer={footer}
    >
      <PageScroll ref={scroller}>
        <Group>
          {existing ? (
            <Row
              label={existing.name}
              note={t('use.inStock', { quantity: quantity(existing.total, existing.unit) })}
              glyph={glyphOf(placeWithId(places.category, existing.categoryId))}
              control={
                <IconButton
                  icon="close"
                  label={t('editor.separateItem')}
                  onPress={() => adding.setExisting(null)}
                />
              }
            />
          ) : (
            <ItemField
              {...shared}
              name="name"
              label={t('editor.name')}
              placeholder={t('editor.namePlaceholder')}
              autoFocus
              enterKeyHint="next"
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() => focus('expiryDate')}
            >
              {adding.fitsInBatch && (
                <Namesakes
                  name={form.draft.name}
                  locations={places.location}
                  onAddBatch={item => {
                    focus('expiryDate');
                    adding.setExisting(item);
                  }}
                />
              )}
            </ItemField>
          )}
          <QuantityField
            ref={refOf('quantity')}
            label={t('editor.quantity')}
            value={batchDraft.quantity}
            onChange={text => changeBatch({ quantity: text })}
            error={submitted ? describeProblem(adding.batchProblems.quantity, wording) : undefined}
          />
          {!existing && <UnitField {...shared} />}
          <ExpiryField
            ref={refOf('expiryDate')}
            draft={batchDraft}
            onChange={changeBatch}
            submitted={submitted}
          />
        </Group>
        {!existing && (
          <ItemGroups
            {...shared}
            places={places}
            onScan={() => navigation.navigate('Scanner', { form: 'AddItem', hasDraft })}
          />
        )}
      </PageScroll>
    </ModalPage>
  );
}

const styles = StyleSheet.create({ added: { textAlign: 'center', fontWeight: '600' } });
