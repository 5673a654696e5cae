import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RatesType } from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { useRatesTypes } from './useRatesTypes';

interface RatesHelpSheetProps {
  readonly currentType: RatesType;
  readonly onClose: () => void;
}

export function RatesHelpSheet({ currentType, onClose }: RatesHelpSheetProps) {
  const { t } = useTranslation();
  const types = useRatesTypes();
  return (
    <Sheet isVisible title={t('ratesPage.type.help')} onClose={onClose}>
      <Text>{t('ratesPage.type.helpIntroduction')}</Text>
      {types.map((type) => (
        <Card key={type}>
          <Row justify="space-between">
            <Text role="heading" variant="label">
              {getOptionText('ratesType', type)}
            </Text>
            {type === currentType && (
              <Chip isOnCard color="accent" label={t('ratesPage.type.current')} />
            )}
          </Row>
          <Text color="textSecondary">{t(`ratesPage.typeHelp.${type}`)}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
