import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components';
import {itemAdded, selectCartItems} from '../../store/cartSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {MAX_LINE_COUNT, type CartItem} from '../../utils/cart';
import {PersonSheet} from '../account/PersonSheet';
import {MAX_DEPENDENT_COUNT, usePeople} from '../account/usePeople';

/** Adds the study of `item` for one more person. Only the study's last line shows it. */
export function AddForRelativeButton({item}: {item: CartItem}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectCartItems);
  const {people, findPerson} = usePeople();
  const [isOpen, setIsOpen] = useState(false);
  const studyLines = items.filter(({studyId}) => studyId === item.studyId);

  const hasRoom =
    items.length < MAX_LINE_COUNT && studyLines.length <= MAX_DEPENDENT_COUNT;
  if (people.length < 2 || studyLines.at(-1) !== item || !hasRoom) {
    return null;
  }

  function addLine(personId: string) {
    const forPersonId = findPerson(personId)?.isSelf ? null : personId;
    dispatch(itemAdded({...item, forPersonId, quantity: 1}));
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        isFlush
        icon="person-add-outline"
        label={t('checkout.cart.addForRelative')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <PersonSheet
        visible={isOpen}
        excludedIds={studyLines.map(line => line.forPersonId ?? people[0].id)}
        onSelect={addLine}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
  },
});
