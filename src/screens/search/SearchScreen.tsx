import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLatestCallback } from '../../components/useLatestCallback';
import { createTimeSlicer } from '../../domain/timeSlicer';
import type { Model } from '../../domain/model';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/useAppState';
import { useWorkspace } from '../../state/useWorkspace';
import { createSearch } from './createSearch';
import { ExampleQueries } from './ExampleQueries';
import { ResultList } from './ResultList';
import { SettingHelpSheet } from './SettingHelpSheet';
import { useOpenResult } from './useOpenResult';
import { useSearchModel, useSearchScope } from './useSearchScope';

const MAX_QUERY_LENGTH = 80;

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const model = useSearchModel();
  const scope = useSearchScope(model);
  const { openResult, helpResult, closeHelp } = useOpenResult(navigation, model);
  const handleOpen = useLatestCallback(openResult);

  const [query, setQuery] = useState('');
  const shownQuery = useDeferredValue(query.trim());
  const search = useMemo(() => createSearch(scope), [scope]);
  const searchResults = useMemo(() => search.findResults(shownQuery), [search, shownQuery]);
  useEffect(() => void search.prepareIndex(createTimeSlicer(clock)), [search, clock]);

  return (
    <Screen
      title={t('common.search')}
      backLabel={t('common.back')}
      hasSearch={false}
      isScrollable={false}
      pinned={
        <>
          <SearchField query={query} onChange={setQuery} />
          <ScopeNote model={model} />
        </>
      }
    >
      {shownQuery === '' ? (
        <ExampleQueries onSelect={setQuery} />
      ) : (
        <ResultList
          {...searchResults}
          query={shownQuery}
          hasModel={model !== undefined}
          onOpen={handleOpen}
        />
      )}
      {helpResult && <SettingHelpSheet result={helpResult} onClose={closeHelp} />}
    </Screen>
  );
}

interface SearchFieldProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      autoFocus
      label={t('search.fieldLabel')}
      placeholder={t('search.placeholder')}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      accessory={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

/** Says where a result leads when that is not a connected helicopter. */
function ScopeNote({ model }: { readonly model: Model | undefined }) {
  const { t } = useTranslation();
  const { session } = useWorkspace();
  if (model && session) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {model ? t('search.scope.review', { name: model.name }) : t('search.scope.helpOnly')}
    </Text>
  );
}
