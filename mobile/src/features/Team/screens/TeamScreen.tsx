import type { AgencyMember } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  ListGroup,
  ListSkeleton,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  SectionHeader,
  SkeletonBlock,
  AppText,
} from '../../../components';
import { useSession } from '../../../context/SessionContext';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { MissingPhoneBanner } from '../../Account/components/MissingPhoneBanner';
import { AgencyCard } from '../components/AgencyCard';
import { InviteButton } from '../components/InviteButton';
import { MemberRow } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';
import { useAgencyMembersQuery, useAgencyQuery } from '../hooks/teamQueries';

const skeleton = (
  <ListSkeleton rowCount={4}>
    <SkeletonBlock className="h-28 rounded-hero" />
  </ListSkeleton>
);

export function TeamScreen({ navigation }: RouteProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const teamQuery = combineQueries(useAgencyQuery(), useAgencyMembersQuery());
  const [selectedMember, setSelectedMember] = useState<AgencyMember | null>(null);

  return (
    <Screen title={t('team.title')} footer={<InviteButton variant="primary" />}>
      <QueryBoundary query={teamQuery} skeleton={skeleton}>
        {([agency, members]) => (
          <ScreenScrollView onRefresh={teamQuery.refetch}>
            <AgencyCard agency={agency} />
            <MissingPhoneBanner />
            <SectionHeader title={t('team.memberCount', { count: members.length })} />
            <ListGroup>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  badge={member.id === userId && <Badge tone="primary" label={t('team.you')} />}
                  onPress={() => (member.id === userId ? navigation.navigate('Profile') : setSelectedMember(member))}
                />
              ))}
            </ListGroup>
            <AppText variant="secondary" color="textMuted" align="center">
              {t('team.footer')}
            </AppText>
          </ScreenScrollView>
        )}
      </QueryBoundary>
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />}
    </Screen>
  );
}
