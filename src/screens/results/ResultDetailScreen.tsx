import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import type {Order} from '../../api/types.generated';
import {useTemporaryFile} from '../../api/useTemporaryFile';
import {
  Button,
  FileActions,
  Header,
  HeaderAction,
  OfflineBanner,
  PdfSkeleton,
  Screen,
  ScreenContent,
} from '../../components';
import {useLanguage} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';
import {useIsLargeText} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {OrderContent} from './OrderContent';
import {ReadyStudy} from './ReadyStudy';
import {buildResultBaseName} from './resultFileName';
import {StudyCard} from './StudyCard';
import {isStudyReady} from './studyStatus';
import {StudySwitcher} from './StudySwitcher';
import {useGuestSubtitle} from './useGuestSubtitle';
import {useOrder} from './useOrder';
import {useOrderAction} from './useOrderAction';

/** Falls back to the first ready study when `studyId` is absent or no longer in the order. */
function selectStudy({studies}: Order, studyId: string | undefined) {
  return (
    studies.find(study => study.studyId === studyId) ??
    studies.find(isStudyReady) ??
    studies[0]
  );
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
    order && study ? buildResultBaseName(order, study) : '',
  );
  const isReady = study !== undefined && isStudyReady(study);
  const isLargeText = useIsLargeText();
  const action = useOrderAction(orderId, isGuest);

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
            study ? getStudyName(study, language) : t('results.result.title')
          }
          subtitle={subtitle}
          actions={isReady && isLargeText && <HeaderAction {...action} />}
        />
      }
      footer={
        isReady && (
          <>
            <FileActions file={download.file} />
            {/* With large text, a third button would leave the result no room. */}
            {!isLargeText && <Button variant="text" size="small" {...action} />}
          </>
        )
      }>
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
