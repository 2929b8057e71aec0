import type { RitualContent } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components';

import { AudioFooter } from './AudioFooter';
import { PrayerPager, type PagerActions } from './PrayerPager';

interface ReaderFooterProps {
  ritual: RitualContent;
  previousRitual: RitualContent | undefined;
  nextRitual: RitualContent | undefined;
  onSelect: (ritualId: string) => void;
}

export function ReaderFooter({ ritual, previousRitual, nextRitual, onSelect }: ReaderFooterProps): ReactElement {
  const { t } = useTranslation();
  const { id, audioKey, title } = ritual;
  const pagerActions: PagerActions = {
    onPrevious: previousRitual && (() => onSelect(previousRitual.id)),
    onNext: nextRitual && (() => onSelect(nextRitual.id)),
  };

  if (audioKey) return <AudioFooter key={id + audioKey} audioKey={audioKey} title={title} {...pagerActions} />;
  return (
    <PrayerPager {...pagerActions}>
      <AppText color="textMuted" align="center" numberOfLines={2}>
        {nextRitual ? t('rituals.reader.upNext', { title: nextRitual.title }) : t('rituals.reader.last')}
      </AppText>
    </PrayerPager>
  );
}
