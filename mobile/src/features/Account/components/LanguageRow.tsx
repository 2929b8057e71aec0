import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useLocale } from '../../../i18n/useLocale';

import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language"
        title={t('account.settings.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
