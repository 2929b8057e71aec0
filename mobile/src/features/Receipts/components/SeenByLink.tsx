import type { Announcement } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable } from '../../../components';
import { useReceiptSummaryQuery } from '../hooks/receiptQueries';
import { formatSeenBy } from '../receiptSummary';

/** The bottom row of an announcement's card, for staff. */
export function SeenByLink({ announcement }: { announcement: Announcement }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useReceiptSummaryQuery(announcement).data;
  if (summary?.recipientCount === 0) return null;

  const isSeenByAll = summary?.unseenUserIds.length === 0;
  const color = isSeenByAll ? 'success' : 'primary';

  return (
    <Touchable
      onPress={() => navigation.navigate('SeenBy', { announcement })}
      className="min-h-12 flex-row items-center gap-2 border-t border-divider px-4 py-2"
    >
      <Icon name={isSeenByAll ? 'checkmark-done' : 'eye-outline'} size={20} color={color} />
      <AppText weight="semibold" color={color} className="flex-1">
        {summary ? formatSeenBy(t, summary) : t('receipts.title')}
      </AppText>
      <Icon name="chevron-forward" size={20} color="textMuted" />
    </Touchable>
  );
}
