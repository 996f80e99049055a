import { themePreferences } from '@burger/domain';
import type { ReactNode } from 'react';
import { FilterPills } from '../../../components/FilterPills';
import { Column } from '../../../components/Stack';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useAppDispatch, useAppSelector } from '../../../store';
import { settingsChanged } from '../../../store/settings';

/** Each in its own language, so that it can be found from the other. */
const languages = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function Preferences(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const themes = themePreferences.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <>
      <Column gap="sm">
        <Heading>{t('settings.language')}</Heading>
        <FilterPills
          wrap
          label={t('settings.language')}
          options={languages}
          value={settings.locale}
          onChange={(locale) => dispatch(settingsChanged({ locale }))}
        />
      </Column>
      <Column gap="sm">
        <Heading>{t('settings.theme')}</Heading>
        <FilterPills
          wrap
          label={t('settings.theme')}
          options={themes}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </Column>
    </>
  );
}
