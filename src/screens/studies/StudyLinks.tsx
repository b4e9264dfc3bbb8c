import {StackActions, useNavigation} from '@react-navigation/native';

import type {Study} from '../../api/types.generated';
import {ListGroup, ListRow} from '../../components';
import {CATEGORY_ICONS} from './studyIcons';

/** A card of rows that open each of `studies`. */
export function StudyLinks({studies}: {studies: Study[]}) {
  const navigation = useNavigation();
  return (
    <ListGroup hasIcons>
      {studies.map(({id, name, category}) => (
        <ListRow
          key={id}
          icon={CATEGORY_ICONS[category]}
          title={name}
          onPress={() =>
            navigation.dispatch(StackActions.push('StudyDetail', {studyId: id}))
          }
        />
      ))}
    </ListGroup>
  );
}
