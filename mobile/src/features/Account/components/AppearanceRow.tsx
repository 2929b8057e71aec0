import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListRow, OptionSheet } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { updateSettings, type Appearance } from '../../../store/settingsSlice';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentAppearance = useAppSelector((state) => state.settings.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        title={t('account.appearance.title')}
        subtitle={t(`account.appearance.${currentAppearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('account.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`account.appearance.${value}`) }))}
          selectedValue={currentAppearance}
          onSelect={(appearance) => dispatch(updateSettings({ appearance }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
