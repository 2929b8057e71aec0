import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable } from '../../../components';
import { useLocale } from '../../../i18n/useLocale';
import { LANGUAGE_NAMES, LanguageSheet } from '../../Account/components/LanguageSheet';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLocale()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('account.settings.language')}, ${languageName}`}
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-1.5 self-center px-4"
      >
        <Icon name="language" size={20} color="textMuted" />
        <AppText color="textMuted">{languageName}</AppText>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
