import Constants from 'expo-constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Card, RowGroup } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { LanguageControl } from '@/components/LanguageControl';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheet';
import { THEME_PREFERENCES } from '@/constants/preferences';
import { useTranslator } from '@/hooks/use-language';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useSetDefaultMode } from '@/hooks/use-teams';
import { useColors } from '@/hooks/use-theme';
import { MODES } from '@/lacrosse/formats';

import { DeleteAllPage } from './DeleteAllPage';
import { PurchasesSection } from './PurchasesSection';

/** `children` are the sections that other features contribute. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const setDefaultMode = useSetDefaultMode();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <View style={layout.stack}>
        <SectionLabel text={t('settings.general')} />
        <Card>
          <LanguageControl onChange={(language) => updateSettings({ language })} />
          <FormField label={t('settings.defaultMode')}>
            <SegmentedControl
              label={t('settings.defaultMode')}
              options={MODES}
              value={settings.defaultMode}
              onChange={setDefaultMode}
              getLabel={(mode) => t(`modes.${mode}`)}
              testID="default-mode"
            />
          </FormField>
          <FormField label={t('settings.theme')}>
            <SegmentedControl
              label={t('settings.theme')}
              options={THEME_PREFERENCES}
              value={settings.theme}
              onChange={(theme) => updateSettings({ theme })}
              getLabel={(theme) => t(`settings.themes.${theme}`)}
              testID="theme"
            />
          </FormField>
        </Card>
      </View>
      <PurchasesSection />
      {children}
      <RowGroup title={t('settings.data')}>
        <Row
          icon="trash-outline"
          color="negative"
          title={t('settings.deleteAll')}
          subtitle={t('settings.privacy')}
          onPress={() => setIsDeleting(true)}
          testID="delete-all"
        />
      </RowGroup>
      <View style={[layout.center, layout.stack]}>
        <BrandMark size={44} color={colors.accent} />
        <AppText variant="detail" color="inkMuted">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      {isDeleting && (
        <Sheet onClose={() => setIsDeleting(false)}>
          <DeleteAllPage />
        </Sheet>
      )}
    </Screen>
  );
}
