import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SectionHeader } from '../../../../components';
import { useFinishedSessions } from '../../hooks/counterQueries';

import { FinishedSessionRow } from './FinishedSessionRow';

const MAX_ROW_COUNT = 3;

export function RecentSessions(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useFinishedSessions();
  if (sessions.length === 0) return null;

  const showAllAction = {
    label: t('common.allCount', { total: sessions.length }),
    onPress: () => navigation.navigate('CountHistory'),
  };
  return (
    <>
      <SectionHeader
        title={t('rituals.counter.history')}
        action={sessions.length > MAX_ROW_COUNT ? showAllAction : undefined}
      />
      <ListGroup>
        {sessions.slice(0, MAX_ROW_COUNT).map((session) => (
          <FinishedSessionRow key={session.id} session={session} />
        ))}
      </ListGroup>
    </>
  );
}
