import {useNavigation} from '@react-navigation/native';
import {useEffect, useId} from 'react';

import {useCreateDependentMutation} from '../../api/account';

/** Returns a function that opens the dependent form. `onAdded` receives the saved dependent's ID. */
export function useAddDependent(onAdded: (personId: string) => void) {
  const navigation = useNavigation();
  // Route parameters must be serializable, so the form shares its mutation's result under this key.
  const resultKey = useId();
  const [, {data: dependent, reset}] = useCreateDependentMutation({
    fixedCacheKey: resultKey,
  });

  useEffect(() => {
    if (dependent) {
      reset();
      onAdded(dependent.id);
    }
  }, [dependent, onAdded, reset]);

  return () => navigation.navigate('DependentForm', {resultKey});
}
