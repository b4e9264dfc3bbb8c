import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button, Chip, RadioList} from '../../components';
import {MAX_DEPENDENT_COUNT, usePeople} from './usePeople';

interface PersonPickerProps {
  /** A person's ID. No value means the account holder, also before sign-in. */
  value: string | null | undefined;
  onChange: (personId: string) => void;
}

/** The "Para mí" chip, which opens the account's people in a bottom sheet. */
export function PersonPicker({value, onChange}: PersonPickerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {people, findPerson} = usePeople();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedIn = people.length > 0;
  const selectedId = value ?? people[0]?.id;
  const person = findPerson(selectedId);
  const title = t('account.personPicker.title');
  const label =
    !value || person?.isSelf
      ? t('account.personPicker.self')
      : person?.firstName ?? t('account.personPicker.unknown');

  function navigateFromSheet(screen: 'DependentForm' | 'SignIn') {
    setIsOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <Chip
        icon="person-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={`${title} ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}>
        {isSignedIn ? (
          <RadioList
            label={title}
            options={people.map(({id, fullName, isSelf}) => ({
              value: id,
              label: fullName,
              description: isSelf ? t('account.personPicker.self') : undefined,
            }))}
            value={selectedId}
            onChange={personId => {
              setIsOpen(false);
              onChange(personId);
            }}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('account.personPicker.signIn')}
            onPress={() => navigateFromSheet('SignIn')}
          />
        )}
        {isSignedIn && people.length <= MAX_DEPENDENT_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('account.dependents.add')}
            onPress={() => navigateFromSheet('DependentForm')}
          />
        )}
      </BottomSheet>
    </>
  );
}
