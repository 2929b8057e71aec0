import type { RitualContent } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { AppText, Card, IconText } from '../../../../components';
import { PRAYER_TEXT, type ColorName } from '../../../../theme/tokens';
import { usePrayerTextScale } from '../../hooks/usePrayerTextScale';

const PARAGRAPH_TEXT = { fontSize: 19, lineHeight: 29 };

function scaleText({ fontSize, lineHeight }: typeof PARAGRAPH_TEXT, scalePercent: number): TextStyle {
  return { fontSize: (fontSize * scalePercent) / 100, lineHeight: (lineHeight * scalePercent) / 100 };
}

function Paragraph({ label, text, color }: { label: string; text: string; color: ColorName }): ReactElement | null {
  const { scalePercent } = usePrayerTextScale();
  if (!text) return null;
  return (
    <View className="gap-0.5">
      <AppText role="heading" variant="secondary" weight="semibold" color="primary">
        {label}
      </AppText>
      <AppText selectable color={color} direction="auto" style={scaleText(PARAGRAPH_TEXT, scalePercent)}>
        {text}
      </AppText>
    </View>
  );
}

export function PrayerText({ ritual }: { ritual: RitualContent }): ReactElement {
  const { t } = useTranslation();
  const { scalePercent } = usePrayerTextScale();
  return (
    <>
      {ritual.arabic ? (
        <Card>
          <AppText
            selectable
            accessibilityLanguage="ar"
            direction="rtl"
            align="center"
            className="py-2"
            style={[PRAYER_TEXT, scaleText(PRAYER_TEXT, scalePercent)]}
          >
            {ritual.arabic}
          </AppText>
        </Card>
      ) : null}
      <Paragraph label={t('rituals.field.transliteration')} text={ritual.transliteration} color="text" />
      <Paragraph label={t('rituals.field.translation')} text={ritual.translation} color="textMuted" />
      {ritual.reference ? <IconText icon="library-outline" text={ritual.reference} /> : null}
    </>
  );
}
