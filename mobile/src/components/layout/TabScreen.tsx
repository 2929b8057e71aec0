import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../context/SessionContext';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';

import { ConnectionBanner } from './ConnectionBanner';

interface TabScreenProps {
  /** A string is set as the large title. */
  title: ReactNode;
  /** Replaces the avatar that opens Account. */
  headerAction?: ReactNode;
}

/** The frame of a tab's root screen. */
export function TabScreen({ title, headerAction, children }: PropsWithChildren<TabScreenProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <View className="flex-1">
          {typeof title === 'string' ? (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {headerAction ?? (
          <Touchable aria-label={t('account.title')} onPress={() => navigation.navigate('Account')}>
            <Avatar name={user.fullName} />
          </Touchable>
        )}
      </View>
      <ConnectionBanner />
      <View className="flex-1">{children}</View>
    </View>
  );
}
