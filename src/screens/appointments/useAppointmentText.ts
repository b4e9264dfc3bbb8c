import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Appointment, Branch} from '../../api/types.generated';
import {useLanguage} from '../../i18n';
import {useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {formatDate as formatIn, type DateInput} from '../../utils/dates';
import {getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {localizeStudy} from '../studies/studyCatalog';

const MAX_LISTED_STUDY_COUNT = 2;

/** Reports whether the phone's clock differs from the branch's at `instant`. */
export function isInAnotherZone(instant: DateInput, branch: Branch): boolean {
  return (
    formatIn(instant, 'dateTime', 'en', branch.timeZone) !==
    formatIn(instant, 'dateTime', 'en')
  );
}

/** Returns the wording of appointments. Times are the branch's, whatever the phone's zone. */
export function useAppointmentText() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const patientId = useAppSelector(state => selectPatient(state)?.id);

  return useMemo(() => {
    /** Returns "hora de Tijuana" when the phone's clock differs from the branch's. */
    const getZoneLabel = (instant: DateInput, branch: Branch) =>
      isInAnotherZone(instant, branch)
        ? t('appointments.localTime', {city: branch.city})
        : undefined;

    const localizeStudies = ({studies}: Appointment) =>
      studies.map(study => localizeStudy(study, language));

    return {
      getZoneLabel,
      localizeStudies,

      /** Returns "hoy a las 19:30" or "el viernes 22 de enero a las 7:30". */
      formatMoment(instant: DateInput, branch: Branch) {
        const {timeZone} = branch;
        const date = formatDate(instant, 'weekdayDayMonth', timeZone);
        const day = formatRelativeDay(instant, 'weekdayDayMonth', timeZone);
        const time = formatDate(instant, 'time', timeZone);
        const moment = t('appointments.moment', {
          day: day === date ? t('appointments.onDate', {date}) : day,
          time,
          count: parseInt(time, 10),
        });
        const zoneLabel = getZoneLabel(instant, branch);
        return zoneLabel ? `${moment} (${zoneLabel})` : moment;
      },

      /** Returns "Perfil de lípidos · Ana". */
      describeVisit(appointment: Appointment) {
        const names = localizeStudies(appointment).map(study => study.name);
        return joinDetails(
          names.length > MAX_LISTED_STUDY_COUNT
            ? t('studies.nameAndMore', {
                name: names[0],
                count: names.length - 1,
              })
            : names.join(', '),
          getFirstName(appointment.personName),
        );
      },

      /** Returns "Tu ayuno" or "El ayuno de Mateo". */
      getFastingSubject: (personId?: string, personName?: string) =>
        personName && personId !== patientId
          ? t('appointments.fasting.dependent', {
              name: getFirstName(personName),
            })
          : t('appointments.fasting.own'),
    };
  }, [formatDate, formatRelativeDay, language, patientId, t]);
}
