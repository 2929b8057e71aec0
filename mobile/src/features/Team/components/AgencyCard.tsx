import { agencySchema, formatPhone, type Agency } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, HeroCard, IconButton, Sheet, SheetForm, TextField } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { PhoneField } from '../../Account/components/PhoneField';
import { useAgencyMutation } from '../hooks/teamQueries';

function AgencyForm({ agency }: { agency: Agency }): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const form = useForm({
    schema: agencySchema,
    initialValues: { name: agency.name, contactPhone: formatPhone(agency.contactPhone), region: deviceInfo.regionCode },
    onSubmit: useAgencyMutation().mutateAsync,
  });

  return (
    <SheetForm form={form} submitLabel={t('common.save')}>
      <TextField {...form.getFieldProps('name')} label={t('team.agency.name')} autoCapitalize="words" />
      <PhoneField
        {...form.getFieldProps('contactPhone')}
        label={t('account.profile.phone')}
        hint={t('team.agency.phoneHint')}
      />
    </SheetForm>
  );
}

export function AgencyCard({ agency }: { agency: Agency }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <HeroCard className="flex-row items-center gap-3 p-5">
      <View className="flex-1">
        <AppText variant="secondary" weight="semibold" color="onHeroAccent">
          {t('tours.agency')}
        </AppText>
        <AppText variant="heading" color="onHero">
          {agency.name}
        </AppText>
        <AppText color="onHero">{formatters.formatPhone(agency.contactPhone)}</AppText>
      </View>
      <IconButton
        variant="onHero"
        icon="create-outline"
        label={t('team.agency.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title={t('team.agency.edit')} onClose={() => setIsEditing(false)}>
          <AgencyForm agency={agency} />
        </Sheet>
      )}
    </HeroCard>
  );
}
