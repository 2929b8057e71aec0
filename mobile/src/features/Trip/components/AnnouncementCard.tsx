import { hasTourPermission, type Announcement, type Membership } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Card, Icon, TextLink, type Action } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { SeenByLink } from '../../Receipts/components/SeenByLink';
import { useAnnouncementReceipt } from '../../Receipts/hooks/useAnnouncementReceipt';

interface AnnouncementCardProps {
  announcement: Announcement;
  membership: Membership;
  now: Date;
  isUnread: boolean;
  maxLineCount?: number;
  action?: Action;
}

/** Must be inside a Viewport. */
export function AnnouncementCard({
  announcement,
  membership,
  now,
  isUnread,
  maxLineCount,
  action,
}: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const viewRef = useAnnouncementReceipt(announcement);

  return (
    <Card isPadded={false}>
      <View ref={viewRef} testID={`announcement-${announcement.id}`} collapsable={false} className="flex-row gap-3 p-4">
        <View className="-mx-1 min-w-12 items-center gap-2">
          <View className="size-10 items-center justify-center rounded-full bg-warningContainer">
            <Icon name="megaphone" size={20} color="warning" />
          </View>
          {isUnread && <Badge tone="primary" label={t('trip.announcements.unread')} />}
        </View>
        <View className="flex-1 gap-1">
          <AppText variant="item" direction="auto">
            {announcement.title}
          </AppText>
          <AppText color="textMuted" direction="auto" numberOfLines={maxLineCount}>
            {announcement.body}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
            <AppText variant="secondary" color="textMuted" className="shrink grow">
              {joinDetails(announcement.authorName, formatTimeAgo(announcement.createdAt, now))}
            </AppText>
            {action && <TextLink {...action} />}
          </View>
        </View>
      </View>
      {hasTourPermission(membership, 'superviseMembers') && <SeenByLink announcement={announcement} />}
    </Card>
  );
}
