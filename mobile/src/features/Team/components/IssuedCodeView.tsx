import { formatCode } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, HeroCard } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import { useFormatters } from '../../../i18n/useFormatters';

interface IssuedCodeViewProps {
  code: string;
  lifetimeText: string;
  /** Tells the recipient where to enter the code. */
  instructions: string;
}

export function IssuedCodeView({ code, lifetimeText, instructions }: IssuedCodeViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const shareMutation = useAppMutation({ mutationFn: useServices().shareText });
  const message = [instructions, formatLeftToRight(formatCode(code)), lifetimeText].join('\n\n');

  return (
    <>
      <HeroCard className="gap-1 px-3 py-7">
        <AppText selectable variant="title" color="onHero" align="center" direction="ltr">
          {formatCode(code)}
        </AppText>
        <AppText weight="semibold" color="onHeroAccent" align="center">
          {lifetimeText}
        </AppText>
      </HeroCard>
      <AppText color="textMuted">{instructions}</AppText>
      <Button icon="share-social" label={t('team.code.share')} onPress={() => shareMutation.mutate(message)} />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('team.code.shownOnce')}
      </AppText>
    </>
  );
}
