import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button, Notice, RadioList} from '../../components';
import {useAddDependent} from './useAddDependent';
import {MAX_DEPENDENT_COUNT, usePeople} from './usePeople';

interface PersonSheetProps {
  visible: boolean;
  selectedId?: string;
  /** The people whom the list leaves out. */
  excludedIds?: string[];
  /** Also receives a dependent who is added from the sheet. */
  onSelect: (personId: string) => void;
  onClose: () => void;
}

/** Offers the account's people and a new dependent, or sign-in to a visitor. */
export function PersonSheet({
  visible,
  selectedId,
  excludedIds = [],
  onSelect,
  onClose,
}: PersonSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {people, isLoading, isComplete, refetch} = usePeople();
  const addDependent = useAddDependent(onSelect);
  const isSignedIn = people.length > 0;
  const title = t('account.personPicker.title');

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      {isSignedIn ? (
        <RadioList
          label={title}
          options={people
            .filter(({id}) => !excludedIds.includes(id))
            .map(({id, fullName, isSelf}) => ({
              value: id,
              label: fullName,
              description: isSelf ? t('account.personPicker.self') : undefined,
            }))}
          value={selectedId}
          onChange={personId => {
            onClose();
            onSelect(personId);
          }}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('account.personPicker.signIn')}
          onPress={() => {
            onClose();
            navigation.navigate('SignIn');
          }}
        />
      )}
      {isSignedIn && !isComplete && !isLoading && (
        <Notice
          tone="warning"
          title={t('account.personPicker.loadFailed')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      {isSignedIn && people.length <= MAX_DEPENDENT_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('account.dependents.add')}
          onPress={() => {
            onClose();
            addDependent();
          }}
        />
      )}
    </BottomSheet>
  );
}
