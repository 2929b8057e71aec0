import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SectionProps } from './SectionProps';
import { AppText, Card, EmptyState } from '../../../components';
import { PRAYER_TEXT } from '../../../theme/tokens';

export function PrayersSection({ content: { rituals } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  if (rituals.length === 0) {
    return <EmptyState cover="madinahDawn" icon="book" title={t('trip.noPrayers')} message={t('trip.notAddedYet')} />;
  }

  return (
    <>
      {rituals.map((ritual) => (
        <Card key={ritual.id}>
          <AppText variant="item" color="primary">
            {ritual.title}
          </AppText>
          {ritual.arabic ? (
            <AppText direction="rtl" align="center" style={PRAYER_TEXT}>
              {ritual.arabic}
            </AppText>
          ) : null}
          {ritual.transliteration ? <AppText>{ritual.transliteration}</AppText> : null}
          {ritual.translation ? <AppText color="textMuted">{ritual.translation}</AppText> : null}
        </Card>
      ))}
    </>
  );
}
