import { loginSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Banner,
  Button,
  Cover,
  CoverStatusBar,
  PasswordField,
  SubmitButton,
  TextLink,
} from '../../../components';
import { Logo } from '../../../components/Logo';
import { useServices } from '../../../context/ServicesContext';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { logInUser } from '../../../services/api/auth';
import { useAppSelector } from '../../../store/hooks';
import { IdentifierField } from '../components/IdentifierField';
import { LanguageButton } from '../components/LanguageButton';
import { useAuthentication } from '../hooks/useAuthentication';

/** Space kept below the focused field, so that the button stays above the keyboard. */
const KEYBOARD_CLEARANCE = 230;

/** The cover takes the height that the form leaves, which keeps the language button visible on a short phone. */
const CONTENT_STYLE = { flexGrow: 1 };

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { deviceInfo } = useServices();
  const wasSignOutForced = useAppSelector((state) => state.auth.lastSignOutReason === 'forced');
  const form = useForm({
    schema: loginSchema,
    initialValues: { identifier: '', password: '', region: deviceInfo.regionCode },
    onSubmit: useAuthentication(logInUser),
  });

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        <Cover name="makkahNight" className="max-h-[290px] min-h-40 grow rounded-b-hero" />
        <View className="gap-3.5 px-5 pt-5" style={{ paddingBottom: insets.bottom + 12 }}>
          <View className="flex-row items-center gap-3.5 pb-1">
            <Logo size={58} />
            <View className="flex-1">
              <AppText role="heading" variant="title">
                {t('common.appName')}
              </AppText>
              <AppText color="textMuted">{t('auth.tagline')}</AppText>
            </View>
          </View>
          {wasSignOutForced && <Banner tone="primary" message={t('errors.UNAUTHENTICATED')} />}
          <IdentifierField {...form.getFieldProps('identifier')} />
          <PasswordField
            {...form.getFieldProps('password')}
            label={t('auth.password')}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <View className="items-end">
            <TextLink
              label={t('auth.reset.title')}
              onPress={() => navigation.navigate('ResetPassword', { identifier: form.values.identifier })}
            />
          </View>
          <SubmitButton form={form} submitLabel={t('auth.signIn')} />
          <Button variant="outline" label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <LanguageButton />
        </View>
      </KeyboardAwareScrollView>
      <CoverStatusBar />
    </View>
  );
}
