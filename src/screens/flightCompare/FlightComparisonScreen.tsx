import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LogGate } from '../../components/flights/LogGate';
import { ModelScreen } from '../../components/ModelScreen';
import { Row } from '../../components/Stack';
import { EmptyState } from '../../components/StateViews';
import { Toolbar } from '../../components/Toolbar';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { getFlightTitle } from '../../i18n/flightText';
import type { ScreenProps } from '../../navigation/routes';
import { type Pair, replaceFlight, selectFlightPair, SIDES } from './flightPair';
import { FlightSelector } from './FlightSelector';
import { SettingChanges } from './SettingChanges';
import { SideBySide } from './SideBySide';

export function FlightComparisonScreen({ route, navigation }: ScreenProps<'FlightComparison'>) {
  const { t } = useTranslation();
  const [logIds, setLogIds] = useState<Partial<Pair<string>>>({ to: route.params.logId });
  const title = t('flightCompare.shortTitle');

  function renderComparison(logs: readonly StoredLog[]) {
    const pair = selectFlightPair(logs, logIds);
    if (!pair) {
      return (
        <ModelScreen title={title} backLabel={t('common.back')}>
          <EmptyState
            icon="compare-horizontal"
            title={t('flightCompare.empty.title')}
            message={t('flightCompare.empty.message')}
          />
        </ModelScreen>
      );
    }
    const toolbar = (
      <Toolbar>
        <Button
          isFlexible
          variant="secondary"
          icon="backup-restore"
          label={t('flightCompare.goBack', { title: getFlightTitle(pair.from) })}
          onPress={() => navigation.navigate('FlightTune', { logId: pair.from.id })}
        />
      </Toolbar>
    );
    return (
      <ModelScreen title={title} backLabel={t('common.back')} toolbar={toolbar}>
        <Row align="stretch">
          {SIDES.map((side) => (
            <FlightSelector
              key={side}
              side={side}
              log={pair[side]}
              logs={logs}
              onChange={(logId) => setLogIds(replaceFlight(pair, side, logId))}
            />
          ))}
        </Row>
        <SettingChanges oldHeader={pair.from.header} newHeader={pair.to.header} />
        <SideBySide key={`${pair.from.id} ${pair.to.id}`} logs={pair} />
      </ModelScreen>
    );
  }

  return <LogGate title={title}>{renderComparison}</LogGate>;
}
