import type { MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import { useConfirm } from '../../../../context/ConfirmContext';
import { useTourStatusMutation, type TourStatusAction } from '../../hooks/tourMutations';

export function TourStatusButton({ tour, action }: { tour: MemberTour; action: TourStatusAction }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const statusMutation = useTourStatusMutation(tour.id);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`manage.${action}.title`),
      message: t(`manage.${action}.message`),
      confirmLabel: t(`manage.${action}.action`),
    });
    if (isConfirmed) statusMutation.mutate(action);
  }

  return (
    <Button
      variant={tour.status === 'draft' ? 'primary' : 'outline'}
      icon={action === 'publish' ? 'earth' : 'lock-closed-outline'}
      label={t(`manage.${action}.action`)}
      isLoading={statusMutation.isPending}
      onPress={handlePress}
    />
  );
}
