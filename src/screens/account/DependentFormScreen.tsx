import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useListDependentsQuery} from '../../api/account';
import {
  EmptyState,
  Header,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectHasProfile} from '../../store/sessionSlice';
import {sizes} from '../../theme';
import {DependentEditor} from './DependentEditor';
import {SignedOutScreen} from './SignedOutScreen';

export function DependentFormScreen({
  route,
  navigation,
}: ScreenProps<'DependentForm'>) {
  const {t} = useTranslation();
  const dependentId = route.params?.dependentId;
  const hasProfile = useAppSelector(selectHasProfile);
  const query = useListDependentsQuery(undefined, {skip: !hasProfile});
  const currentDependent = query.data?.find(({id}) => id === dependentId);
  // Keeps the form on screen while it closes after a deletion.
  const [initialDependent] = useState(currentDependent);
  const dependent = currentDependent ?? initialDependent;

  if (!hasProfile) {
    return <SignedOutScreen title={t('account.dependents.title')} />;
  }
  if (dependent || !dependentId) {
    return (
      <DependentEditor
        dependent={dependent}
        resultKey={route.params?.resultKey}
      />
    );
  }
  return (
    <Screen header={<Header title={t('account.dependents.edit')} />}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock width="40%" />
            <SkeletonBlock height={sizes.control} />
            <SkeletonBlock width="40%" />
            <SkeletonBlock height={sizes.control} />
          </Skeleton>
        }>
        {() => (
          <EmptyState
            icon="people-outline"
            badgeIcon="help"
            title={t('account.dependents.missing')}
            action={{
              label: t('common.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
