import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Screen, ScreenList } from '../../../components';
import { FinishedSessionRow } from '../components/counter/FinishedSessionRow';
import { useFinishedSessions } from '../hooks/counterQueries';

export function CountHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useFinishedSessions();
  return (
    <Screen title={t('rituals.counter.history')} subtitle={t('rituals.counter.historyNote')} banner={null}>
      <ScreenList
        data={sessions}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <Card isPadded={false}>
            <FinishedSessionRow session={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
