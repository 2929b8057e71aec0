import type { IdentityDocument, Tour, TravellerReadiness } from '@qafila/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { selectRecord } from '../../../utils/selectRecord';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { DocumentForm } from '../components/form/DocumentForm';
import { PendingScreen } from '../components/PendingScreen';
import { Scanner } from '../components/scanner/Scanner';
import { useDocumentsQuery, useReadinessQuery } from '../hooks/documentQueries';
import { useDocumentDraft } from '../hooks/useDocumentDraft';
import { getTravellerName } from '../travellerText';

interface SubmissionStepsProps {
  tour: Tour;
  traveller: TravellerReadiness;
  rejectedDocument?: IdentityDocument;
}

function SubmissionSteps({ tour, traveller, rejectedDocument }: SubmissionStepsProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDocumentDraft(traveller, rejectedDocument);
  const [step, setStep] = useState<'scan' | 'form' | 'retake'>(rejectedDocument ? 'form' : 'scan');

  usePreventRemove(step === 'retake', () => setStep('form'));

  if (step === 'form') {
    return <DocumentForm tour={tour} traveller={traveller} draft={draft} onRetake={() => setStep('retake')} />;
  }
  return <Scanner draft={draft} travellerName={getTravellerName(t, traveller)} onContinue={() => setStep('form')} />;
}

/** The Scanner and the Review form share one route, so that no document data enters the navigation state. */
export function DocumentSubmissionScreen({ route }: RouteProps<'DocumentSubmission'>): ReactElement {
  const { tourId, travellerId, rejectedType } = route.params;
  const { t } = useTranslation();
  const travellerQuery = selectRecord(useReadinessQuery(tourId), ({ id }) => id === travellerId);
  const query = combineQueries(useMemberTourQuery(tourId), travellerQuery);
  const rejectedDocumentQuery = selectRecord(
    useDocumentsQuery(tourId),
    (document) => document.travellerId === travellerId && document.type === rejectedType,
  );

  if (!query.data) return <PendingScreen title={t('documents.scan')} query={query} />;
  if (rejectedType && !rejectedDocumentQuery.data) {
    return <PendingScreen title={t('documents.sendAgain')} query={rejectedDocumentQuery} />;
  }
  const [tour, traveller] = query.data;
  return <SubmissionSteps tour={tour} traveller={traveller} rejectedDocument={rejectedDocumentQuery.data} />;
}
