import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { screenContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';

export function ExampleQueries({ onSelect }: { readonly onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const exampleLists = Object.values(t('search.examples', { returnObjects: true }));

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
      {exampleLists.map(({ title, queries }) => (
        <Section key={title} title={title}>
          <Row isWrapping gap="md">
            {queries.map((query) => (
              <Chip key={query} icon="magnify" label={query} onPress={() => onSelect(query)} />
            ))}
          </Row>
        </Section>
      ))}
    </ScrollView>
  );
}
