import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SCREEN_MARGIN } from '@/shared/config';
import {
  Card,
  Header,
  Icon,
  ListRow,
  Screen,
  SectionHeader,
  Sheet,
  Text,
  useBottomClearance,
  VirtualList,
} from '@/shared/ui';

import { CREDITS } from '../model/credits';
import packages from '../model/packages.json';

function CreditsHeader(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <>
      <SectionHeader title={t('licences.dataSection')} className="mb-3 mt-2" />
      <Card padding="rows">
        {CREDITS.map(({ name, use, licence, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={`${t(`licences.uses.${use}`)} · ${licence ?? t('licences.publicDomain')}`}
            trailing={<Icon icon={ExternalLink} size={18} color="foreground-subtle" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </Card>
      <SectionHeader title={t('licences.softwareSection')} className="mb-1 mt-6" />
    </>
  );
}

export function LicencesPage(): ReactNode {
  const { t } = useTranslation('account');
  const paddingBottom = useBottomClearance();
  const [selectedPackage, setSelectedPackage] = useState<(typeof packages)[number]>();

  return (
    <Screen header={<Header title={t('licences.title')} />}>
      <VirtualList
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence || t('licences.seeText')}
            onPress={item.text ? () => setSelectedPackage(item) : undefined}
          />
        )}
        ListHeaderComponent={CreditsHeader}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      />
      {selectedPackage && (
        <Sheet isOpen title={selectedPackage.name} onClose={() => setSelectedPackage(undefined)}>
          <Text variant="label">{selectedPackage.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
