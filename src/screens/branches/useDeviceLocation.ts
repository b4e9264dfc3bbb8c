import {useState} from 'react';
import {
  useGetDeviceLocationQuery,
  type DeviceLocation,
} from '../../api/location';
import {useServices} from '../../context/ServicesContext';
import type {LocationPermission} from '../../services/location';

const MAX_AGE_SECONDS = 120;

export type LocationStatus = DeviceLocation['status'] | 'denied' | 'locating';

/** Returns the device's position when it is already allowed. Only `requestLocation` prompts. */
export function useDeviceLocation() {
  const {location} = useServices();
  const {data, isFetching, refetch} = useGetDeviceLocationQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });
  const [promptResult, setPromptResult] = useState<LocationPermission>();

  const requestLocation = async () => {
    setPromptResult(await location.requestPermission());
    await refetch();
  };

  const getStatus = (): LocationStatus => {
    if (isFetching && data?.status !== 'located') {
      return 'locating';
    }
    // Android reports a refusal, temporary or permanent, only as the result of the prompt.
    if (data?.status === 'requestable' && promptResult === 'requestable') {
      return 'denied';
    }
    if (data?.status === 'requestable' && promptResult === 'blocked') {
      return 'blocked';
    }
    return data?.status ?? 'unavailable';
  };

  return {
    status: getStatus(),
    position: data?.status === 'located' ? data.position : undefined,
    requestLocation,
  };
}
