import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { readShelf, type Shelf } from '@expiry/database';

import { useServices } from '../../store/services';

/** The item as it was when its form opened. Later changes by sync must not rewrite a draft. */
export function useOpenedShelf(itemId: string): Shelf | undefined {
  const { database } = useServices();
  const navigation = useNavigation();
  const [shelf, setShelf] = useState<Shelf>();
  useEffect(() => {
    // The item's own screen, underneath, says what became of it.
    const giveUp = () => navigation.goBack();
    readShelf(database, itemId).then(found => (found ? setShelf(found) : giveUp()), giveUp);
  }, [database, itemId, navigation]);
  return shelf;
}
