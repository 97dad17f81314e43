import type { ReactElement } from 'react';
import { contactLink } from '#domain/supportContact';
import { pageUrl } from '../../utils/services/publicPages';
import { useWords } from '../../utils/strings';
import { useOpenLink } from '../account/useOpenLink';
import { Button, Card, Text } from '../ui';

/** For someone who gave a low score. Until the chain's contact is known, it leads to the support page. */
export function SupportOffer({ contact = '' }: { contact?: string }): ReactElement {
  const { t, language } = useWords();
  const open = useOpenLink();
  const link = contactLink(contact);
  return (
    <Card>
      <Text variant="strong">{t('survey.support.title')}</Text>
      <Text variant="caption" color="inkSoft">
        {t('survey.support.message')}
      </Text>
      <Button
        label={link ? t('survey.support.contact', { contact }) : t('me.pages.support')}
        onPress={() => open(link ?? pageUrl('support', language))}
      />
    </Card>
  );
}
