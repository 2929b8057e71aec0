import type { ReceiptSummary, RosterParty } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Chip, ChipRow, EmptyState, ProgressBar, ScreenList } from '../../../components';
import { formatSeenBy, getSeenCount } from '../receiptSummary';

import { RecipientRow } from './RecipientRow';

interface RecipientListProps {
  tourId: string;
  parties: RosterParty[];
  summary: ReceiptSummary;
  onRefresh: () => Promise<unknown>;
}

export function RecipientList({ tourId, parties, summary, onRefresh }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'unseen' | 'seen'>('unseen');
  const unseenUserIds = new Set(summary.unseenUserIds);
  const seenCount = getSeenCount(summary);
  const seenByText = formatSeenBy(t, summary);
  const partiesByFilter = {
    unseen: parties.filter(({ userId }) => unseenUserIds.has(userId)),
    seen: parties.filter(({ userId }) => !unseenUserIds.has(userId)),
  };

  const header = (
    <>
      <Card>
        <AppText variant="heading">{seenByText}</AppText>
        <ProgressBar fraction={seenCount / Math.max(1, summary.recipientCount)} label={seenByText} />
        <AppText variant="secondary" color="textMuted">
          {t('receipts.hint')}
        </AppText>
      </Card>
      <ChipRow>
        <Chip
          label={t('receipts.unseen.filter', { total: unseenUserIds.size })}
          isSelected={filter === 'unseen'}
          onPress={() => setFilter('unseen')}
        />
        <Chip
          label={t('receipts.seen.filter', { total: seenCount })}
          isSelected={filter === 'seen'}
          onPress={() => setFilter('seen')}
        />
      </ChipRow>
    </>
  );

  return (
    <ScreenList
      data={partiesByFilter[filter]}
      keyExtractor={({ userId }) => userId}
      header={header}
      onRefresh={onRefresh}
      emptyState={
        filter === 'unseen' ? (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('receipts.unseen.empty')}
            message={t('receipts.unseen.emptyHint')}
          />
        ) : (
          <EmptyState icon="eye-off" title={t('receipts.seen.empty')} message={t('receipts.seen.emptyHint')} />
        )
      }
      renderItem={({ item: party }) => <RecipientRow tourId={tourId} party={party} />}
    />
  );
}
