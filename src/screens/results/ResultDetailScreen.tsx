import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import type {Order, OrderStudy} from '../../api/types.generated';
import {useTemporaryFile} from '../../api/useTemporaryFile';
import {
  Header,
  HeaderAction,
  OfflineBanner,
  Screen,
  ScreenContent,
} from '../../components';
import {FileActions} from '../../components/FileActions';
import {PdfSkeleton} from '../../components/PdfViewer';
import {useLanguage} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';
import {toCalendarDate} from '../../utils/dates';
import {getFirstName} from '../../utils/text';
import {OrderContent} from './OrderContent';
import {ReadyStudy} from './ReadyStudy';
import {StudyCard} from './StudyCard';
import {getOrderStudyName} from './studyName';
import {isStudyReady} from './studyStatus';
import {StudySwitcher} from './StudySwitcher';
import {useGuestSubtitle} from './useGuestSubtitle';
import {useOrder} from './useOrder';

/** Falls back to the first ready study when `studyId` is absent or no longer in the order. */
function selectStudy({studies}: Order, studyId: string | undefined) {
  return (
    studies.find(study => study.studyId === studyId) ??
    studies.find(isStudyReady) ??
    studies[0]
  );
}

function buildBaseName(order: Order, study: OrderStudy) {
  return [
    getFirstName(order.personName),
    toCalendarDate(order.date, order.timeZone),
    study.name,
  ].join(' ');
}

export function ResultDetailScreen({
  navigation,
  route,
}: ScreenProps<'ResultDetail'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {orderId, studyId} = route.params;
  const query = useOrder(orderId);
  const subtitle = useGuestSubtitle(orderId);
  const {order, isGuest, hasAccess, refetch} = query;
  const study = order && selectStudy(order, studyId);
  const download = useTemporaryFile(
    study?.resultFileKey,
    order && study ? buildBaseName(order, study) : '',
  );
  const isReady = study !== undefined && isStudyReady(study);

  // A file that is gone was corrected or withdrawn after the order was loaded.
  const isFileGone = hasAccess && getErrorCode(download.error) === 'not_found';
  useEffect(() => {
    if (isFileGone) {
      refetch();
    }
  }, [isFileGone, refetch]);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={
            study
              ? getOrderStudyName(study, language)
              : t('results.result.title')
          }
          subtitle={subtitle}
          actions={
            isReady &&
            !isGuest && (
              <HeaderAction
                icon="medkit-outline"
                label={t('results.order.shareWithDoctor')}
                onPress={() => navigation.navigate('DoctorLinks', {orderId})}
              />
            )
          }
        />
      }
      footer={isReady && <FileActions file={download.file} />}>
      <OrderContent query={query} skeleton={<PdfSkeleton />}>
        {loadedOrder => {
          const shownStudy = selectStudy(loadedOrder, studyId);
          return (
            <>
              <StudySwitcher
                studies={loadedOrder.studies}
                studyId={shownStudy.studyId}
                onChange={selectedId =>
                  navigation.setParams({studyId: selectedId})
                }
              />
              {isReady ? (
                <ReadyStudy
                  key={shownStudy.studyId}
                  order={loadedOrder}
                  study={shownStudy}
                  download={download}
                />
              ) : (
                <ScreenContent>
                  <OfflineBanner />
                  <StudyCard
                    key={shownStudy.studyId}
                    order={loadedOrder}
                    study={shownStudy}
                    isExpandedByDefault
                  />
                </ScreenContent>
              )}
            </>
          );
        }}
      </OrderContent>
    </Screen>
  );
}
