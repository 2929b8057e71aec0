import { MINUTE_MS } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { FinishedSession } from '../../../../services/local/counterStore';
import { joinDetails } from '../../../../utils/joinDetails';

export function FinishedSessionRow({ session }: { session: FinishedSession }): ReactElement {
  const { t } = useTranslation();
  const { formatWithPattern, formatDuration } = useFormatters();
  const { kind, startedAt, finishedAt } = session;
  const minuteCount = Math.max(1, Math.round((Date.parse(finishedAt) - Date.parse(startedAt)) / MINUTE_MS));

  return (
    <ListRow
      icon={kind === 'tawaf' ? 'sync' : 'walk'}
      tone="success"
      title={t(`rituals.${kind}.name`)}
      subtitle={joinDetails(formatWithPattern(finishedAt, 'd MMM yyyy'), formatWithPattern(finishedAt, 'HH:mm'))}
      badge={<Badge tone="neutral" icon="time-outline" label={formatDuration(minuteCount)} />}
    />
  );
}
