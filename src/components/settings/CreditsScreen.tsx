import { Fragment } from 'react';
import { Linking } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { t } from '@/i18n';

import { Footnote } from '../ui/Footnote';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { type Credit, CREDITS, OTHER_MIT_LIBRARIES } from './credits';

function CreditRow({ name, use, licence, url }: Credit) {
  const [openLink] = useAsyncAction(() => Linking.openURL(url), 'settings.credits.openFailed');
  return (
    <ListRow
      role="link"
      title={name}
      subtitle={[t(`settings.credits.use.${use}`), licence].filter(Boolean).join('\n')}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={openLink}
    />
  );
}

export function CreditsScreen() {
  return (
    <StackScreen title={t('settings.credits.title')}>
      {(['data', 'models', 'software'] as const).map((section) => (
        <Fragment key={section}>
          <SectionLabel>{t(`settings.credits.heading.${section}`)}</SectionLabel>
          <ListGroup>
            {CREDITS[section].map((credit) => (
              <CreditRow key={credit.name} {...credit} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Footnote>{t('settings.credits.otherLibraries', { names: OTHER_MIT_LIBRARIES.join(', ') })}</Footnote>
    </StackScreen>
  );
}
