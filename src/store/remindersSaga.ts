import {shallowEqual} from 'react-redux';
import {call, take} from 'redux-saga/effects';
import type {Language} from '../i18n';
import {resolveLanguage} from '../i18n/resolveLanguage';
import type {Services} from '../services';
import {selectUpcomingAppointments} from './appointmentsSlice';
import type {StoreContext} from './context';
import {
  selectNotificationSettings,
  selectPushPermission,
} from './notificationsSlice';
import {selectLanguagePreference} from './preferencesSlice';
import type {RootState} from './rootReducer';
import {ignoreFailure, selectState, type Saga} from './sagaEffects';
import {buildReminders} from './systemNotifications';

export const selectLanguage = (
  state: RootState,
  services: Services,
): Language =>
  resolveLanguage(
    selectLanguagePreference(state),
    services.locale.getLanguageTags(),
  );

const selectReminderInputs = (state: RootState) => ({
  appointments: selectUpcomingAppointments(state),
  isEnabled: selectNotificationSettings(state).reminder,
  languagePreference: selectLanguagePreference(state),
  // iOS refuses to schedule without permission, so granting it schedules again.
  permission: selectPushPermission(state),
});

function* replaceReminders(services: Services): Saga {
  const {appointments, isEnabled} = yield* selectState(selectReminderInputs);
  const language = yield* selectState(state => selectLanguage(state, services));
  yield call(() => services.push.cancelScheduled());
  if (isEnabled) {
    for (const reminder of buildReminders(appointments, language, Date.now())) {
      yield* ignoreFailure(() => services.push.scheduleLocal(reminder));
    }
  }
}

/** Keeps the device's scheduled reminders equal to those of the stored appointments. */
export function* remindersSaga({services}: StoreContext): Saga {
  let scheduledInputs;
  while (true) {
    const inputs = yield* selectState(selectReminderInputs);
    if (shallowEqual(inputs, scheduledInputs)) {
      yield take('*');
    } else {
      scheduledInputs = inputs;
      yield* ignoreFailure(() => replaceReminders(services));
    }
  }
}
