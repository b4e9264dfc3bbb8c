import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components';
import {PersonSheet} from './PersonSheet';
import {usePeople} from './usePeople';

interface PersonPickerProps {
  /** A person's ID. No value means the account holder, also before sign-in. */
  value: string | null | undefined;
  onChange: (personId: string) => void;
}

/** The "Para mí" chip, which opens the account's people in a bottom sheet. */
export function PersonPicker({value, onChange}: PersonPickerProps) {
  const {t} = useTranslation();
  const {people, findPerson} = usePeople();
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = value ?? people[0]?.id;
  const person = findPerson(selectedId);
  const label =
    !value || person?.isSelf
      ? t('account.personPicker.self')
      : person?.firstName ?? t('account.personPicker.unknown');

  return (
    <>
      <Chip
        icon="person-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={`${t('account.personPicker.title')} ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <PersonSheet
        visible={isOpen}
        selectedId={selectedId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
