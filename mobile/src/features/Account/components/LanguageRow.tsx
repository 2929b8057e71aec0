import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';
import { ListRow } from '../../../components';
import { useLocale } from '../../../i18n/useLocale';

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
