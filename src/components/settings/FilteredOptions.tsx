import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../ChoiceList';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useStagedItems } from '../useStagedItems';

const MAX_OPTION_COUNT_WITHOUT_FILTER = 10;
/** Enough to fill the tallest sheet. */
const INITIAL_OPTION_COUNT = 14;

interface FilteredOptionsProps<Value> {
  readonly options: readonly Choice<Value>[];
  readonly children: (matchingOptions: readonly Choice<Value>[]) => ReactNode;
}

/** Puts a filter field above a long list of options. */
export function FilteredOptions<Value>({ options, children }: FilteredOptionsProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  const shownOptions = useStagedItems(matchingOptions, INITIAL_OPTION_COUNT);

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_FILTER && (
        <TextField
          isLabelHidden
          icon="magnify"
          label={t('settingsPage.picker.filter')}
          placeholder={t('settingsPage.picker.filter')}
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {children(shownOptions)}
      {matchingOptions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('settingsPage.picker.noMatch', { query })}
        </Text>
      )}
    </>
  );
}
