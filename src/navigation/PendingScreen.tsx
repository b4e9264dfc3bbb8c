import {useRoute} from '@react-navigation/native';

import {Header, Screen} from '../components';

export function PendingScreen() {
  return <Screen header={<Header title={useRoute().name} />} />;
}
