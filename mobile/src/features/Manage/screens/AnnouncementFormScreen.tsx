import { announcementSchema } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, TextField } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { ContentFormScreen } from '../components/ContentFormScreen';
import { useSaveContentMutation } from '../hooks/contentMutations';

export function AnnouncementFormScreen({ route }: RouteProps<'AnnouncementForm'>): ReactElement {
  const { tourId, announcement } = route.params;
  const { t } = useTranslation();
  const [newId] = useState(useServices().generateUuid);
  const isNew = !announcement;
  const path = { tourId, collection: 'announcements', itemId: announcement?.id } as const;
  const form = useForm({
    schema: announcementSchema,
    initialValues: { id: announcement?.id ?? newId, title: announcement?.title ?? '', body: announcement?.body ?? '' },
    onSubmit: useSaveContentMutation(path, isNew ? t('manage.announcement.sent') : undefined).mutateAsync,
  });

  return (
    <ContentFormScreen
      path={path}
      form={form}
      title={isNew ? t('manage.announcement.add') : t('manage.announcement.edit')}
      submitLabel={isNew ? t('manage.announcement.send') : undefined}
    >
      <TextField {...form.getFieldProps('title')} label={t('manage.announcement.title')} />
      <TextField {...form.getFieldProps('body')} label={t('manage.announcement.body')} multiline />
      <Banner
        tone="primary"
        icon="notifications"
        message={isNew ? t('manage.announcement.pushHint') : t('manage.announcement.editHint')}
      />
    </ContentFormScreen>
  );
}
